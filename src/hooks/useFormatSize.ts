import { useTranslation } from 'react-i18next';

/** Sizes round up, so a file over a limit never reads as equal to it. */
export function useFormatSize(): (bytes: number) => string {
  const { t } = useTranslation();
  return bytes =>
    bytes < 1_000_000
      ? t('units.kilobytes', { value: Math.ceil(bytes / 1000) })
      : t('units.megabytes', { value: Math.ceil(bytes / 10_000) / 100 });
}
