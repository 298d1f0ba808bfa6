import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/common/TextField';
import { exceedsMaxLength, hasFlag } from '@/engine/pdf/form/formField';
import type { FieldProps } from './fieldProps';

/** A higher limit is rarely reached, so it appears only as an error. */
const MAX_HINTED_LENGTH = 500;

/** The input has no `maxLength`, which would silently cut a pasted number short. */
export function FormTextField({
  field,
  value,
  inputRef,
  onChange,
  onSubmit,
}: FieldProps): ReactNode {
  const { t } = useTranslation();
  const isMultiline = hasFlag(field, 'multiline');
  const count = field.maxLength;
  return (
    <TextField
      ref={inputRef}
      label={field.label}
      value={String(value)}
      hint={
        count <= MAX_HINTED_LENGTH ? t('form.maxLength', { count }) : undefined
      }
      error={
        exceedsMaxLength(field, value)
          ? t('form.tooLong', { count })
          : undefined
      }
      multiline={isMultiline}
      autoCorrect={false}
      enterKeyHint={isMultiline ? 'enter' : 'next'}
      submitBehavior={isMultiline ? 'newline' : 'submit'}
      onChangeText={text => onChange(field, text)}
      onSubmitEditing={isMultiline ? undefined : () => onSubmit(field)}
    />
  );
}
