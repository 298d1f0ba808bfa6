import { useTranslation } from 'react-i18next';
import {
  MAX_FRACTION_DIGITS,
  roundSize,
  type SizeLimits,
} from '@/utils/byteSize';

/** Returns a formatter whose sizes share the unit of `limits` and never round across them. */
export function useFormatSize(
  limits: SizeLimits = { maxBytes: null },
): (bytes: number) => string {
  const { t } = useTranslation();
  return bytes => {
    const { value, unit } = roundSize(bytes, limits);
    return t(unit === 'MB' ? 'units.megabytes' : 'units.kilobytes', {
      value,
      formatParams: { value: { maximumFractionDigits: MAX_FRACTION_DIGITS } },
    });
  };
}
