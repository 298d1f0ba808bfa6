import ScanSearch from 'lucide-react-native/icons/scan-search';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import type { ProjectField } from '@/engine/pdf/form/listFormFields';
import { spacing } from '@/theme';
import { FieldInput } from './FieldInput';
import type { FieldProps } from './fieldProps';

interface Props extends FieldProps {
  previousField: ProjectField | undefined;
  onShowOnPage: (field: ProjectField) => void;
}

function FieldRowContent({
  previousField,
  onShowOnPage,
  ...inputProps
}: Props): ReactNode {
  const { t } = useTranslation();
  const { field } = inputProps;
  const startsPage = field.pageIndex !== previousField?.pageIndex;
  const continuesChecklist =
    !startsPage &&
    field.kind === 'checkbox' &&
    previousField?.kind === 'checkbox';
  return (
    <View
      style={[styles.container, continuesChecklist && styles.checklistItem]}
    >
      {startsPage && (
        <AppText role="heading" variant="heading">
          {t('common.pageNumber', { number: field.pageIndex + 1 })}
        </AppText>
      )}
      <View style={styles.row}>
        <View style={styles.input}>
          <FieldInput {...inputProps} />
        </View>
        <IconButton
          icon={ScanSearch}
          color="textSecondary"
          label={t('form.showOnPage')}
          onPress={() => onShowOnPage(field)}
        />
      </View>
    </View>
  );
}

/** Memoised, so that a keystroke renders only its own field. */
export const FieldRow = memo(FieldRowContent);

const styles = StyleSheet.create({
  container: { paddingTop: spacing.lg, gap: spacing.md },
  checklistItem: { paddingTop: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  input: { flex: 1 },
});
