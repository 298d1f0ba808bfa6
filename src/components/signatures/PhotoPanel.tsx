import { FilterMode, Image, MipmapMode } from '@shopify/react-native-skia';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import SignatureIcon from 'lucide-react-native/icons/signature';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/common/Button';
import { ButtonRow } from '@/components/common/ButtonRow';
import { Card } from '@/components/common/Card';
import { StatusView } from '@/components/common/StatusView';
import { LimitedAccessNotice } from '@/components/import/LimitedAccessNotice';
import { useServices } from '@/contexts/AppContext';
import { decodeImage } from '@/engine/render/images';
import { importPhotoSignature } from '@/engine/signature/photoSignature';
import {
  rotateSignaturePng,
  type SignaturePng,
} from '@/engine/signature/signaturePng';
import { usePickPhoto } from '@/hooks/usePickPhoto';
import { pageColors } from '@/theme';
import { InkCanvas } from './InkCanvas';

const PREVIEW_HEIGHT = 200;
const SAMPLING = { filter: FilterMode.Linear, mipmap: MipmapMode.Linear };

interface Props {
  png: SignaturePng | null;
  onChange: (png: SignaturePng) => void;
}

export function PhotoPanel({ png, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const { skia } = services;
  const { isImporting, pickPhoto } = usePickPhoto(async file =>
    onChange(await importPhotoSignature(services, file)),
  );
  // The canvas draws on another thread, so garbage collection releases the image.
  const image = useMemo(() => png && decodeImage(skia, png.bytes), [skia, png]);

  if (!png) {
    return (
      <StatusView
        icon={SignatureIcon}
        title={t('signatures.photoTitle')}
        message={t('signatures.photoMessage')}
      >
        <Button
          icon={ImagePlus}
          label={t('photoResize.choosePhoto')}
          isBusy={isImporting}
          onPress={pickPhoto}
        />
        <LimitedAccessNotice />
      </StatusView>
    );
  }
  return (
    <>
      <Card isPadded={false} style={styles.paper}>
        <InkCanvas contentSize={png.pixelSize} height={PREVIEW_HEIGHT}>
          <Image
            image={image}
            x={0}
            y={0}
            {...png.pixelSize}
            sampling={SAMPLING}
          />
        </InkCanvas>
      </Card>
      <ButtonRow>
        <Button
          variant="secondary"
          icon={RotateCw}
          label={t('signatures.rotate')}
          onPress={() => onChange(rotateSignaturePng(skia, png))}
        />
        <Button
          variant="secondary"
          icon={ImagePlus}
          label={t('photoResize.changePhoto')}
          isBusy={isImporting}
          onPress={pickPhoto}
        />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  paper: { backgroundColor: pageColors.paper },
});
