import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LimitField } from '@/components/common/LimitField';
import { TextField } from '@/components/common/TextField';
import { PresetField } from '@/components/presets/PresetField';
import {
  createPresetChanges,
  parseDimension,
  type ResizeForm,
  type ResizeFormChanges,
} from '@/engine/photo/resizeForm';
import { DEFAULT_PHOTO_NAME } from '@/engine/photo/resizePhoto';
import { spacing } from '@/theme';
import { createFileName } from '@/utils/fileName';
import { BackgroundField } from './BackgroundField';

interface DimensionProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

function DimensionField(props: DimensionProps): ReactNode {
  const { t } = useTranslation();
  const isValid = parseDimension(props.value) !== null;
  return (
    <View style={styles.dimension}>
      <TextField
        {...props}
        error={isValid ? undefined : t('errors.invalid-dimensions')}
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
      />
    </View>
  );
}

interface Props {
  form: ResizeForm;
  onChange: (changes: ResizeFormChanges) => void;
}

export function ResizeFields({ form, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <PresetField
        kind="photo"
        label={t('export.preset')}
        presetId={form.preset?.id ?? null}
        onChange={preset => onChange(createPresetChanges(preset))}
      />
      <View style={styles.dimensions}>
        <DimensionField
          label={t('photoResize.width')}
          value={form.widthText}
          onChangeText={widthText => onChange({ widthText })}
        />
        <DimensionField
          label={t('photoResize.height')}
          value={form.heightText}
          onChangeText={heightText => onChange({ heightText })}
        />
      </View>
      <LimitField
        value={form.limit}
        bytesPerMegabyte={form.preset?.bytesPerMegabyte}
        onChange={limit => onChange({ limit })}
      />
      <BackgroundField
        color={form.backgroundColor}
        onChange={backgroundColor => onChange({ backgroundColor })}
      />
      <TextField
        label={t('export.fileName')}
        value={form.fileName}
        onChangeText={fileName => onChange({ fileName })}
        placeholder={DEFAULT_PHOTO_NAME}
        hint={t('export.savedAs', {
          name: createFileName(form.fileName, DEFAULT_PHOTO_NAME, 'jpg'),
        })}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
      />
    </>
  );
}

const styles = StyleSheet.create({
  dimensions: { flexDirection: 'row', gap: spacing.md },
  dimension: { flex: 1 },
});
