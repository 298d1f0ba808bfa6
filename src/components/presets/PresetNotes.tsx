import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Notice } from '@/components/common/Notice';
import type { Preset } from '@/types/preset';
import { RulesReminder } from './RulesReminder';

/** What the portal expects beyond size and format, and how far to trust the preset. */
export function PresetNotes({ preset }: { preset: Preset }): ReactNode {
  const { t } = useTranslation();
  const notes = [
    ...preset.notes.map(note => t(`presets.notes.${note}`)),
    preset.requiresColor && t('presets.requiresColor'),
    preset.source === null && t('presets.generalSource'),
    preset.source?.kind === 'secondary' && t('presets.secondarySource'),
  ].filter(note => note !== false);
  return (
    <>
      <View accessible>
        {notes.map(note => (
          <AppText key={note} variant="caption" color="textSecondary">
            {note}
          </AppText>
        ))}
        <RulesReminder version={preset.version} />
      </View>
      {preset.requiresOriginal && (
        <Notice
          tone="warning"
          message={
            preset.category === 'photo'
              ? t('presets.requiresOriginalPhoto')
              : t('presets.requiresOriginalDocument')
          }
        />
      )}
    </>
  );
}
