import { intlFormat } from 'date-fns/intlFormat';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';

export function RulesReminder({ version }: { version: string }): ReactNode {
  const { t, i18n } = useTranslation();
  // parseISO gives local midnight; `new Date` would show the day before in America.
  const date = intlFormat(
    parseISO(version),
    { year: 'numeric', month: 'short', day: 'numeric' },
    { locale: i18n.language },
  );
  return (
    <AppText variant="caption" color="textSecondary">
      {t('presets.checkRules', { date })}
    </AppText>
  );
}
