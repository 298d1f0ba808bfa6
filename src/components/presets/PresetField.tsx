import Landmark from 'lucide-react-native/icons/landmark';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { Sheet } from '@/components/common/Sheet';
import { DOCUMENT_PRESETS, findPreset, PHOTO_PRESETS } from '@/data/presets';
import { spacing } from '@/theme';
import type { Preset } from '@/types/preset';
import { PresetList } from './PresetList';
import { PresetNotes } from './PresetNotes';
import { PresetRow } from './PresetRow';

interface Props {
  kind: 'document' | 'photo';
  label: string;
  presetId: string | null;
  onChange: (preset: Preset | null) => void;
}

/** Shows the chosen preset with its notes, and opens the searchable list. */
export function PresetField({
  kind,
  label,
  presetId,
  onChange,
}: Props): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const preset = findPreset(presetId);

  function selectPreset(selectedPreset: Preset | null): void {
    setIsOpen(false);
    onChange(selectedPreset);
  }

  const rowProps = {
    icon: Landmark,
    hasChevron: true,
    onPress: () => setIsOpen(true),
  };
  return (
    <View style={styles.field}>
      <AppText variant="captionStrong" color="textSecondary">
        {label}
      </AppText>
      <Card isPadded={false}>
        {preset ? (
          <PresetRow {...rowProps} preset={preset} />
        ) : (
          <ListRow
            {...rowProps}
            label={t('presets.none')}
            description={t('presets.noneDescription')}
          />
        )}
      </Card>
      {preset && <PresetNotes preset={preset} />}
      {isOpen && (
        <Sheet
          title={t('presets.sheetTitle')}
          isFullHeight
          onClose={() => setIsOpen(false)}
        >
          <PresetList
            presets={kind === 'photo' ? PHOTO_PRESETS : DOCUMENT_PRESETS}
            selectedPreset={preset}
            onSelect={selectPreset}
          />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
