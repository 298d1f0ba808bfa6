import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { ChipGroup } from '@/components/common/ChipGroup';
import { DiscardGuard } from '@/components/common/DiscardGuard';
import { Screen } from '@/components/common/Screen';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { DrawPanel } from '@/components/signatures/DrawPanel';
import { PhotoPanel } from '@/components/signatures/PhotoPanel';
import { TypePanel } from '@/components/signatures/TypePanel';
import { useEngine, useSignatureStore } from '@/contexts/AppContext';
import { useToastControls } from '@/contexts/ToastContext';
import {
  renderDrawnSignature,
  type Stroke,
} from '@/engine/signature/drawnSignature';
import type { SignaturePng } from '@/engine/signature/signaturePng';
import { storeSignature } from '@/engine/signature/storeSignature';
import { renderTypedSignature } from '@/engine/signature/typedSignature';
import type { ScreenProps } from '@/navigation/routes';
import {
  SCRIPT_FONT_FAMILIES,
  type ScriptFontFamily,
} from '@/services/fontLoader';
import type { Signature } from '@/types/signature';

const SOURCES = ['draw', 'type', 'photo'] as const;
const BLACK_INK = '#000000';
const BLUE_INK = '#1A3A9C';

export function NewSignatureScreen({
  navigation,
}: ScreenProps<'NewSignature'>): ReactNode {
  const { t } = useTranslation();
  const { skia, fileSystem, loadFontSet } = useEngine();
  const { showError } = useToastControls();
  const addSignature = useSignatureStore(state => state.addSignature);
  const [source, setSource] = useState<Signature['source']>('draw');
  const [strokes, setStrokes] = useState<Stroke[]>([]);
  const [text, setText] = useState('');
  const [fontFamily, setFontFamily] = useState<ScriptFontFamily>(
    SCRIPT_FONT_FAMILIES[0],
  );
  const [photoPng, setPhotoPng] = useState<SignaturePng | null>(null);
  const [color, setColor] = useState(BLACK_INK);
  const [isSaving, setIsSaving] = useState(false);

  const hasInput = {
    draw: strokes.length > 0,
    type: text.trim() !== '',
    photo: photoPng !== null,
  };

  async function renderPng(): Promise<SignaturePng> {
    if (source === 'photo' && photoPng) {
      return photoPng;
    }
    if (source === 'draw') {
      return renderDrawnSignature(skia, strokes, color);
    }
    const fontSet = await loadFontSet();
    return renderTypedSignature(skia, fontSet, { text, fontFamily, color });
  }

  async function saveSignature(): Promise<void> {
    setIsSaving(true);
    try {
      const png = await renderPng();
      await addSignature(await storeSignature(fileSystem, source, png));
      navigation.pop();
    } catch (error) {
      showError(error);
      setIsSaving(false);
    }
  }

  return (
    <Screen
      title={t('signatures.new')}
      footer={
        <Button
          label={t('common.save')}
          disabled={!hasInput[source]}
          isBusy={isSaving}
          onPress={saveSignature}
        />
      }
    >
      <View>
        <SegmentedControl
          label={t('signatures.new')}
          options={SOURCES.map(value => ({
            value,
            label: t(`signatures.source.${value}`),
          }))}
          value={source}
          onChange={setSource}
        />
      </View>
      {source === 'draw' && (
        <DrawPanel strokes={strokes} color={color} onChange={setStrokes} />
      )}
      {source === 'type' && (
        <TypePanel
          text={text}
          fontFamily={fontFamily}
          color={color}
          onChangeText={setText}
          onChangeFontFamily={setFontFamily}
        />
      )}
      {source === 'photo' ? (
        <PhotoPanel png={photoPng} onChange={setPhotoPng} />
      ) : (
        <ChipGroup
          label={t('signatures.ink')}
          options={[
            { value: BLACK_INK, label: t('photoResize.colors.black') },
            { value: BLUE_INK, label: t('photoResize.colors.blue') },
          ]}
          value={color}
          onChange={setColor}
        />
      )}
      <DiscardGuard hasChanges={Object.values(hasInput).includes(true)} />
    </Screen>
  );
}
