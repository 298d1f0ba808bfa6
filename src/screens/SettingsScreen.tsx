import Info from 'lucide-react-native/icons/info';
import Signature from 'lucide-react-native/icons/signature';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { PageSizeField } from '@/components/common/PageSizeField';
import { Screen } from '@/components/common/Screen';
import { PresetField } from '@/components/presets/PresetField';
import { DeleteAllDataRow } from '@/components/settings/DeleteAllDataRow';
import { LanguageRow } from '@/components/settings/LanguageRow';
import { useSettingsStore } from '@/contexts/AppContext';
import { useToastControls } from '@/contexts/ToastContext';
import { useDefaultPageSize } from '@/hooks/useDefaultPageSize';
import { useAppNavigation } from '@/navigation/routes';
import type { Settings } from '@/types/settings';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { showToast } = useToastControls();
  const { settings, updateSettings } = useSettingsStore();
  const pageSize = useDefaultPageSize();

  function saveSettings(changes: Partial<Settings>): void {
    updateSettings(changes).catch(() => showToast(t('common.saveFailed')));
  }

  return (
    <Screen title={t('tabs.settings')}>
      <Card isPadded={false}>
        <LanguageRow
          language={settings.language}
          onChange={language => saveSettings({ language })}
        />
        <ListRow
          icon={Signature}
          label={t('settings.signatures')}
          hasChevron
          onPress={() => navigation.navigate('Signatures')}
        />
      </Card>
      <PageSizeField
        label={t('settings.defaultPageSize')}
        value={pageSize}
        onChange={defaultPageSize => saveSettings({ defaultPageSize })}
      />
      <PresetField
        kind="document"
        label={t('settings.defaultPreset')}
        presetId={settings.defaultPresetId}
        onChange={preset =>
          saveSettings({ defaultPresetId: preset?.id ?? null })
        }
      />
      <Card isPadded={false}>
        <ListRow
          icon={Info}
          label={t('about.title')}
          hasChevron
          onPress={() => navigation.navigate('About')}
        />
        <DeleteAllDataRow />
      </Card>
    </Screen>
  );
}
