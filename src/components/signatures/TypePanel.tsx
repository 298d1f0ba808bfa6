import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LoadingView } from '@/components/common/LoadingView';
import { TextField } from '@/components/common/TextField';
import { useEngine } from '@/contexts/AppContext';
import { useToastControls } from '@/contexts/ToastContext';
import type { FontSet } from '@/engine/render/fontSet';
import type { TypedSignature } from '@/engine/signature/typedSignature';
import {
  SCRIPT_FONT_FAMILIES,
  type ScriptFontFamily,
} from '@/services/fontLoader';
import { spacing } from '@/theme';
import { FontOption } from './FontOption';

const MAX_NAME_LENGTH = 80;

interface Props extends TypedSignature {
  onChangeText: (text: string) => void;
  onChangeFontFamily: (fontFamily: ScriptFontFamily) => void;
}

export function TypePanel({
  text,
  fontFamily,
  color,
  onChangeText,
  onChangeFontFamily,
}: Props): ReactNode {
  const { t } = useTranslation();
  const engine = useEngine();
  const { showError } = useToastControls();
  const [fontSet, setFontSet] = useState<FontSet | null>(null);

  useEffect(() => {
    engine.loadFontSet().then(setFontSet, showError);
  }, [engine, showError]);

  return (
    <>
      <TextField
        label={t('signatures.name')}
        value={text}
        onChangeText={onChangeText}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        returnKeyType="done"
      />
      {fontSet ? (
        <View role="radiogroup" style={styles.options}>
          {SCRIPT_FONT_FAMILIES.map((family, index) => (
            <FontOption
              key={family}
              fontSet={fontSet}
              text={text.trim() || t('signatures.name')}
              fontFamily={family}
              color={color}
              label={t('signatures.style', { number: index + 1 })}
              isSelected={family === fontFamily}
              onPress={() => onChangeFontFamily(family)}
            />
          ))}
        </View>
      ) : (
        <LoadingView />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
});
