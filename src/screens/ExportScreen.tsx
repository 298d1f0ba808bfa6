import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { BuildingStep } from '@/components/export/BuildingStep';
import { OptionsStep } from '@/components/export/OptionsStep';
import { ResultStep } from '@/components/export/ResultStep';
import { useExportBuild } from '@/components/export/useExportBuild';
import { useExportForm } from '@/components/export/useExportForm';
import { useFilterSwitch } from '@/components/export/useFilterSwitch';
import { getResultLimits } from '@/engine/export/resultStatus';
import { useProject } from '@/hooks/useProject';
import type { ScreenProps } from '@/navigation/routes';
import { findCurrentExport } from '@/store/exportOptions';
import type { ExportOptions } from '@/types/export';
import { findLimitUnit } from '@/utils/parseLimit';

export function ExportScreen({ route }: ScreenProps<'Export'>): ReactNode {
  const { t } = useTranslation();
  const form = useExportForm(useProject(route.params.projectId));
  const { project } = form;
  const result = findCurrentExport(project, form.options);
  const build = useExportBuild(project.id, result ? 'result' : 'options');
  const { undoableFilter, applyFilter, undoFilter } = useFilterSwitch(project);

  function startBuild(changes?: Partial<ExportOptions>): void {
    if (form.options) {
      build.startBuild({ ...form.options, ...changes });
    }
  }

  if (build.step === 'building') {
    return (
      <BuildingStep
        project={project}
        progress={build.progress}
        onCancel={build.cancelBuild}
      />
    );
  }

  const undoNotice = undoableFilter && (
    <Notice message={t(`export.filterChanged.${undoableFilter}`)}>
      <Button
        variant="secondary"
        label={t('common.undo')}
        onPress={() => {
          undoFilter();
          if (result) {
            startBuild();
          }
        }}
      />
    </Notice>
  );

  if (build.step === 'result' && result) {
    return (
      <ResultStep
        project={project}
        result={result}
        limits={{
          ...getResultLimits(project, result),
          unit: findLimitUnit(form.limitInput) ?? undefined,
        }}
        onChangeOptions={() => build.setStep('options')}
        onSwitchFilter={(filter, pages) => {
          applyFilter(filter, pages);
          startBuild();
        }}
        onSplit={() => {
          form.setValues({ splitOutput: true });
          startBuild({ splitOutput: true });
        }}
      >
        {undoNotice}
      </ResultStep>
    );
  }

  return (
    <OptionsStep
      form={form}
      errorCode={build.errorCode}
      onBuild={startBuild}
      onShowResult={() => build.setStep('result')}
    >
      {undoNotice}
    </OptionsStep>
  );
}
