import FileCheck from 'lucide-react-native/icons/file-check';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { ButtonRow } from '@/components/common/ButtonRow';
import { DiscardGuard } from '@/components/common/DiscardGuard';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { findCurrentExport } from '@/store/exportOptions';
import type { ExportState } from '@/store/exportStore';
import { ExportFields } from './ExportFields';
import type { ExportForm } from './useExportForm';

interface Props {
  form: ExportForm;
  errorCode: ExportState['errorCode'];
  onBuild: () => void;
  onShowResult: () => void;
}

/** `children` are notices to show above the fields. */
export function OptionsStep({
  form,
  errorCode,
  onBuild,
  onShowResult,
  children,
}: PropsWithChildren<Props>): ReactNode {
  const { t } = useTranslation();
  const { project } = form;
  const { lastExport, revision } = project;
  const footer = (
    <ButtonRow>
      {findCurrentExport(project, form.options) && (
        <Button
          variant="secondary"
          label={t('export.showResult')}
          onPress={onShowResult}
        />
      )}
      <Button
        icon={FileCheck}
        label={t('export.build')}
        disabled={form.options === null}
        onPress={onBuild}
      />
    </ButtonRow>
  );

  return (
    <Screen title={t('export.title')} footer={footer}>
      {errorCode === 'storage-full' && (
        <Notice
          tone="danger"
          title={t('errors.storage-full')}
          message={t('export.storageAdvice')}
        />
      )}
      {errorCode !== null && errorCode !== 'storage-full' && (
        <Notice
          tone="danger"
          title={t('export.buildFailed')}
          message={t(`errors.${errorCode}`)}
        />
      )}
      {lastExport && lastExport.projectRevision !== revision && (
        <Notice message={t('export.outdated')} />
      )}
      {children}
      <ExportFields form={form} />
      <DiscardGuard hasChanges={form.options === null} />
    </Screen>
  );
}
