import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '@/components/common/ChipGroup';
import { CheckboxRow } from './CheckboxRow';
import { ChoiceField } from './ChoiceField';
import type { FieldProps } from './fieldProps';
import { FormTextField } from './FormTextField';

export function FieldInput(props: FieldProps): ReactNode {
  const { t } = useTranslation();
  const { field, value, onChange } = props;
  switch (field.kind) {
    case 'checkbox':
      return (
        <CheckboxRow
          label={field.label}
          isChecked={value === true}
          onChange={isChecked => onChange(field, isChecked)}
        />
      );
    case 'radio':
      return (
        <ChipGroup
          label={field.label}
          options={[
            ...field.options,
            { value: '', label: t('form.noSelection') },
          ]}
          value={String(value)}
          onChange={optionValue => onChange(field, optionValue)}
        />
      );
    case 'choice':
      return <ChoiceField {...props} />;
    default:
      return <FormTextField {...props} />;
  }
}
