import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { ListRow } from '@/components/common/ListRow';
import { Sheet } from '@/components/common/Sheet';
import {
  hasFlag,
  listSelectedValues,
  type FieldOption,
  type FieldValue,
} from '@/engine/pdf/form/formField';
import type { ProjectField } from '@/engine/pdf/form/listFormFields';
import { controlHeight, spacing } from '@/theme';
import { CheckboxRow } from './CheckboxRow';

/** A longer list, such as every country, is virtualised in a full-height sheet. */
const MAX_SHORT_LIST_LENGTH = 12;

interface Props {
  field: ProjectField;
  value: FieldValue;
  onChange: (value: string) => void;
  onClose: () => void;
}

export function ChoiceSheet({
  field,
  value,
  onChange,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const isMultiSelect = hasFlag(field, 'multiSelect');
  const options = isMultiSelect
    ? field.options
    : [{ value: '', label: t('form.noSelection') }, ...field.options];
  const isLongList = options.length > MAX_SHORT_LIST_LENGTH;
  const selectedValues = listSelectedValues(value);

  function setOptionChecked(option: FieldOption, isChecked: boolean): void {
    const otherValues = selectedValues.filter(
      selected => selected !== option.value,
    );
    onChange(
      (isChecked ? [...otherValues, option.value] : otherValues).join('\n'),
    );
  }

  function renderOption(option: FieldOption, index: number): ReactElement {
    return isMultiSelect ? (
      <CheckboxRow
        key={index}
        label={option.label}
        isChecked={selectedValues.includes(option.value)}
        onChange={isChecked => setOptionChecked(option, isChecked)}
        style={styles.checkbox}
      />
    ) : (
      <ListRow
        key={index}
        label={option.label}
        isSelected={option.value === value}
        onPress={() => {
          onChange(option.value);
          onClose();
        }}
      />
    );
  }

  return (
    <Sheet title={field.label} isFullHeight={isLongList} onClose={onClose}>
      {isLongList ? (
        <FlatList
          data={options}
          renderItem={({ item, index }) => renderOption(item, index)}
        />
      ) : (
        options.map(renderOption)
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  checkbox: { minHeight: controlHeight.row, paddingHorizontal: spacing.lg },
});
