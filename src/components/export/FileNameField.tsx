import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { TextField } from '@/components/common/TextField';
import { suggestFileName } from '@/data/presetFileName';
import { createFileName, createPageFileName } from '@/utils/fileName';
import type { ExportForm } from './useExportForm';

export function FileNameField({ form }: { form: ExportForm }): ReactNode {
  const { t } = useTranslation();
  const { fileName, format } = form.values;
  const projectName = form.project.name;
  const firstFileName =
    format === 'jpg'
      ? createPageFileName(fileName, projectName, 1)
      : createFileName(fileName, projectName, format);
  const suggestedName =
    form.preset && suggestFileName(form.preset, fileName || projectName);
  return (
    <>
      <TextField
        label={t('export.fileName')}
        placeholder={projectName}
        hint={t('export.savedAs', { name: firstFileName })}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        value={fileName}
        onChangeText={text => form.setValues({ fileName: text })}
      />
      {suggestedName !== null && (
        <Notice tone="warning" message={t('export.nameRejected')}>
          <Button
            variant="secondary"
            label={t('export.useName', { name: suggestedName })}
            onPress={() => form.setValues({ fileName: suggestedName })}
          />
        </Notice>
      )}
    </>
  );
}
