import Languages from 'lucide-react-native/icons/languages';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/common/ListRow';
import { Sheet } from '@/components/common/Sheet';
import { LANGUAGE_NAMES } from '@/i18n/languages';

interface Props {
  /** A language code, or `system`. */
  language: string;
  onChange: (language: string) => void;
}

export function LanguageRow({ language, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const names: Record<string, string> = {
    system: t('settings.systemLanguage'),
    ...LANGUAGE_NAMES,
  };

  function selectLanguage(code: string): void {
    setIsSheetOpen(false);
    onChange(code);
  }

  return (
    <>
      <ListRow
        icon={Languages}
        label={t('settings.language')}
        description={names[language]}
        hasChevron
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet
          title={t('settings.language')}
          onClose={() => setIsSheetOpen(false)}
        >
          {Object.entries(names).map(([code, name]) => (
            <ListRow
              key={code}
              label={name}
              isSelected={code === language}
              onPress={() => selectLanguage(code)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
