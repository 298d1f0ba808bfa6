import Eraser from 'lucide-react-native/icons/eraser';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { Dispatch, ReactNode, SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import type { Stroke } from '@/engine/signature/drawnSignature';
import { SignaturePad } from './SignaturePad';

interface Props {
  strokes: Stroke[];
  color: string;
  onChange: Dispatch<SetStateAction<Stroke[]>>;
}

export function DrawPanel({ strokes, color, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const isEmpty = strokes.length === 0;
  return (
    <View>
      <SignaturePad
        strokes={strokes}
        color={color}
        onAddStroke={stroke => onChange(previous => [...previous, stroke])}
      />
      <View style={styles.toolbar}>
        <AppText variant="caption" color="textSecondary" style={styles.hint}>
          {t('signatures.drawHint')}
        </AppText>
        <IconButton
          icon={Undo2}
          isDirectional
          label={t('common.undo')}
          disabled={isEmpty}
          onPress={() => onChange(strokes.slice(0, -1))}
        />
        <IconButton
          icon={Eraser}
          label={t('signatures.clear')}
          disabled={isEmpty}
          onPress={() => onChange([])}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center' },
  hint: { flex: 1 },
});
