import { createRef, useCallback, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Keyboard, StyleSheet, type TextInput } from 'react-native';
import { AppText } from '@/components/common/AppText';
import type { FieldValue } from '@/engine/pdf/form/formField';
import type { ProjectField } from '@/engine/pdf/form/listFormFields';
import { spacing } from '@/theme';
import { FieldRow } from './FieldRow';

/** In screen heights. Text inputs are costly to mount. */
const WINDOW_SIZE = 7;

interface Props {
  fields: ProjectField[];
  getValue: (field: ProjectField) => FieldValue;
  // Both callbacks must keep their identity, or every row renders on a keystroke.
  onChange: (field: ProjectField, value: FieldValue) => void;
  onShowOnPage: (field: ProjectField) => void;
}

export function FieldList({
  fields,
  getValue,
  onChange,
  onShowOnPage,
}: Props): ReactNode {
  const { t } = useTranslation();
  const inputRefs = useMemo(
    () => fields.map(() => createRef<TextInput>()),
    [fields],
  );

  const focusNextField = useCallback(
    (field: ProjectField) => {
      const nextInput = inputRefs[fields.indexOf(field) + 1]?.current;
      if (nextInput) {
        nextInput.focus();
      } else {
        Keyboard.dismiss();
      }
    },
    [fields, inputRefs],
  );

  return (
    <FlatList
      data={fields}
      keyExtractor={field => field.id}
      windowSize={WINDOW_SIZE}
      // On Android, clipping the focused input closes the keyboard.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <AppText variant="caption" color="textSecondary">
          {t('form.hint')}
        </AppText>
      }
      renderItem={({ item: field, index }) => (
        <FieldRow
          field={field}
          previousField={fields[index - 1]}
          value={getValue(field)}
          inputRef={inputRefs[index]}
          onChange={onChange}
          onSubmit={focusNextField}
          onShowOnPage={onShowOnPage}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg, paddingEnd: spacing.xs },
});
