import FileX from 'lucide-react-native/icons/file-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { DiscardGuard } from '@/components/common/DiscardGuard';
import { LoadingView } from '@/components/common/LoadingView';
import { Screen } from '@/components/common/Screen';
import { StatusView } from '@/components/common/StatusView';
import { FieldExcerptSheet } from '@/components/form/FieldExcerptSheet';
import { FieldList } from '@/components/form/FieldList';
import { useFormDraft } from '@/components/form/useFormDraft';
import { useEngine, usePasswordStore } from '@/contexts/AppContext';
import {
  listFormFields,
  type ProjectField,
} from '@/engine/pdf/form/listFormFields';
import { hasFormFields, listPdfSources } from '@/engine/project/pdfSources';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { useProject } from '@/hooks/useProject';
import type { ScreenProps } from '@/navigation/routes';
import { getErrorCode } from '@/utils/errors';

export function FormFillScreen({
  navigation,
  route,
}: ScreenProps<'FormFill'>): ReactNode {
  const { t } = useTranslation();
  const project = useProject(route.params.projectId);
  const engine = useEngine();
  const unlockSources = usePasswordStore(state => state.unlockSources);
  const [retryCount, setRetryCount] = useState(0);
  const [excerptField, setExcerptField] = useState<ProjectField | null>(null);
  const { getValue, setValue, invalidField, saveDraft } = useFormDraft(project);

  const {
    value: fields,
    error,
    isLoading,
  } = useAsyncValue([retryCount], async () => {
    const formPages = project.pages.filter(page =>
      hasFormFields(project, [page]),
    );
    await unlockSources(listPdfSources(project, formPages));
    return listFormFields(engine, project);
  });
  const hasFailed = error !== undefined;

  const footer = fields && (
    <>
      {invalidField && (
        <AppText variant="caption" color="danger" numberOfLines={2}>
          {t('form.shorten', { label: invalidField.label })}
        </AppText>
      )}
      <Button
        label={t('common.done')}
        disabled={invalidField !== undefined}
        onPress={() => {
          saveDraft();
          navigation.pop();
        }}
      />
    </>
  );

  return (
    <Screen
      title={t('editor.fillForm')}
      footer={footer}
      isScrollable={hasFailed}
    >
      {isLoading && <LoadingView />}
      {hasFailed && (
        <StatusView
          icon={FileX}
          tone="danger"
          title={t('form.loadFailed')}
          message={t(`errors.${getErrorCode(error)}`)}
        >
          <Button
            label={t('common.retry')}
            onPress={() => setRetryCount(retryCount + 1)}
          />
        </StatusView>
      )}
      {fields && (
        <FieldList
          fields={fields}
          getValue={getValue}
          onChange={setValue}
          onShowOnPage={setExcerptField}
        />
      )}
      {excerptField && (
        <FieldExcerptSheet
          pdfState={project}
          field={excerptField}
          onClose={() => setExcerptField(null)}
        />
      )}
      <DiscardGuard hasChanges={invalidField !== undefined} />
    </Screen>
  );
}
