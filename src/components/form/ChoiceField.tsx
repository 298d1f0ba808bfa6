import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { hasFlag, listSelectedLabels } from '@/engine/pdf/form/formField';
import { spacing } from '@/theme';
import { ChoiceSheet } from './ChoiceSheet';
import type { FieldProps } from './fieldProps';
import { FormTextField } from './FormTextField';

/** A dropdown or list box. Some also accept text that is not in their list. */
export function ChoiceField(props: FieldProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { field, value, onChange } = props;
  const acceptsCustomText = hasFlag(field, 'customText');
  const selection = acceptsCustomText
    ? ''
    : listSelectedLabels(field, value).join('\n');

  return (
    <View style={styles.field}>
      {acceptsCustomText ? (
        <FormTextField {...props} />
      ) : (
        <AppText variant="captionStrong" color="textSecondary">
          {field.label}
        </AppText>
      )}
      <Card isPadded={false}>
        <ListRow
          hasChevron
          label={selection || t('form.chooseFromList')}
          onPress={() => setIsOpen(true)}
        />
      </Card>
      {isOpen && (
        <ChoiceSheet
          field={field}
          value={value}
          onChange={selectedValue => onChange(field, selectedValue)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
