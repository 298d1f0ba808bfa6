import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '@/components/common/ChipGroup';
import { LimitField } from '@/components/common/LimitField';
import { PageSizeField } from '@/components/common/PageSizeField';
import { SwitchRow } from '@/components/common/SwitchRow';
import { PresetField } from '@/components/presets/PresetField';
import { hasFormFields } from '@/engine/project/pdfSources';
import { useFormatSize } from '@/hooks/useFormatSize';
import { FileNameField } from './FileNameField';
import type { ExportForm } from './useExportForm';

export function ExportFields({ form }: { form: ExportForm }): ReactNode {
  const { t } = useTranslation();
  const { project, preset, values, setValues } = form;
  const formatSize = useFormatSize(preset ?? undefined);
  const isPdf = values.format === 'pdf';
  const hasSeveralPages = project.pages.length > 1;

  function getLimitHint(): string | undefined {
    if (preset?.maxBytes && preset.maxBytes !== values.maxBytes) {
      return t('export.presetLimit', { size: formatSize(preset.maxBytes) });
    }
    const hasSeveralFiles = hasSeveralPages && (!isPdf || values.splitOutput);
    return hasSeveralFiles ? t('export.limitPerFile') : undefined;
  }

  return (
    <>
      <PresetField
        kind="document"
        label={t('export.preset')}
        presetId={preset?.id ?? null}
        onChange={form.selectPreset}
      />
      <LimitField
        value={form.limitInput}
        onChange={form.setLimitInput}
        bytesPerMegabyte={preset?.bytesPerMegabyte}
        hint={getLimitHint()}
      />
      <FileNameField form={form} />
      <ChipGroup
        label={t('export.format')}
        options={[
          { value: 'pdf', label: 'PDF', icon: FileText },
          { value: 'jpg', label: 'JPG', icon: Images },
        ]}
        value={values.format}
        onChange={format => setValues({ format })}
      />
      <PageSizeField
        label={t('export.pageSize')}
        value={values.pageSize}
        onChange={pageSize => setValues({ pageSize })}
      />
      {isPdf && hasSeveralPages && values.maxBytes !== null && (
        <SwitchRow
          label={t('export.split')}
          description={t('export.splitDescription')}
          value={values.splitOutput}
          onChange={splitOutput => setValues({ splitOutput })}
        />
      )}
      {isPdf && hasFormFields(project, project.pages) && (
        <SwitchRow
          label={t('export.flatten')}
          description={t('export.flattenDescription')}
          value={values.flattenForm}
          onChange={flattenForm => setValues({ flattenForm })}
        />
      )}
    </>
  );
}
