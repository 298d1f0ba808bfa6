import { createRef, useCallback, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FlatList,
  Keyboard,
  StyleSheet,
  View,
  type TextInput,
} from 'react-native';
import { AppText } from '@/components/common/AppText';
import type { FieldValue } from '@/engine/pdf/form/formField';
import type { ProjectField } from '@/engine/pdf/form/listFormFields';
import { spacing } from '@/theme';
import { FieldInput } from './FieldInput';

/** In screen heights. Text inputs are costly to mount. */
const WINDOW_SIZE = 7;

interface Props {
  fields: ProjectField[];
  getValue: (field: ProjectField) => FieldValue;
  /** Must keep its identity, so that a keystroke renders only its own field. */
  onChange: (field: ProjectField, value: FieldValue) => void;
}

export function FieldList({ fields, getValue, onChange }: Props): ReactNode {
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
        <View style={styles.item}>
          {field.pageIndex !== fields[index - 1]?.pageIndex && (
            <AppText role="heading" variant="heading">
              {t('common.pageNumber', { number: field.pageIndex + 1 })}
            </AppText>
          )}
          <FieldInput
            field={field}
            value={getValue(field)}
            inputRef={inputRefs[index]}
            onChange={onChange}
            onSubmit={focusNextField}
          />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  item: { paddingTop: spacing.lg, gap: spacing.md },
});
