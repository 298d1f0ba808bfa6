import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SIZE_UNITS } from '@/utils/byteSize';
import {
  findLimitUnit,
  parseLimit,
  replaceLimitUnit,
  type LimitInput,
} from '@/utils/parseLimit';
import { ChipGroup } from './ChipGroup';
import { TextField } from './TextField';

interface Props {
  value: LimitInput;
  onChange: (value: LimitInput) => void;
  bytesPerMegabyte?: number;
  hint?: string;
}

/** A size limit and its error. The unit is a pair of chips, since the keypad has no letters. */
export function LimitField({
  value,
  onChange,
  bytesPerMegabyte,
  hint,
}: Props): ReactNode {
  const { t } = useTranslation();
  const limit = parseLimit(value, bytesPerMegabyte);
  return (
    <TextField
      label={t('export.limit.label')}
      placeholder={t('export.limit.none')}
      hint={hint}
      error={
        limit.isValid ? undefined : t(`export.limit.errors.${limit.errorCode}`)
      }
      inputMode="decimal"
      returnKeyType="done"
      autoCorrect={false}
      value={value.text}
      onChangeText={text => onChange({ ...value, text })}
      accessory={
        <ChipGroup
          label={t('export.limit.unit')}
          isLabelHidden
          options={SIZE_UNITS.map(unit => ({
            value: unit,
            label: t(`export.limit.units.${unit}`),
          }))}
          value={findLimitUnit(value) ?? value.unit}
          onChange={unit => onChange(replaceLimitUnit(value, unit))}
        />
      }
    />
  );
}
