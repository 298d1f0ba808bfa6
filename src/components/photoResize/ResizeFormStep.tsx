import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { ButtonRow } from '@/components/common/ButtonRow';
import { Screen } from '@/components/common/Screen';
import { useServices } from '@/contexts/AppContext';
import type { ConvertedImage } from '@/engine/import/importImage';
import { computeContainScale, COVER_FRAME } from '@/engine/photo/cropFrame';
import { CropEditor } from './CropEditor';
import { ResizeFields } from './ResizeFields';
import type { PhotoResize } from './usePhotoResize';

interface Props {
  photo: ConvertedImage;
  photoResize: PhotoResize;
}

export function ResizeFormStep({ photo, photoResize }: Props): ReactNode {
  const { t } = useTranslation();
  const { fileSystem } = useServices();
  const { form, changeForm } = photoResize;
  const sizes = { photoSize: photo.size, outputSize: form.outputSize };
  const containFrame = { ...COVER_FRAME, scale: computeContainScale(sizes) };
  const isCovering = form.frame === COVER_FRAME;

  return (
    <Screen
      title={t('tabs.photoResize')}
      footer={
        <Button
          label={t('photoResize.resize')}
          disabled={!photoResize.canResize}
          isBusy={photoResize.isResizing}
          onPress={photoResize.startResize}
        />
      }
    >
      <CropEditor
        photoUri={fileSystem.getFileUri(photo.path)}
        sizes={sizes}
        frame={form.frame}
        backgroundColor={form.backgroundColor}
        onChange={frame => changeForm({ frame })}
      />
      <ButtonRow>
        <Button
          variant="secondary"
          label={t(
            isCovering ? 'photoResize.wholePhoto' : 'pageTool.crop.reset',
          )}
          onPress={() =>
            changeForm({ frame: isCovering ? containFrame : COVER_FRAME })
          }
        />
        <Button
          variant="secondary"
          label={t('photoResize.changePhoto')}
          isBusy={photoResize.isImporting}
          onPress={photoResize.pickPhoto}
        />
      </ButtonRow>
      <ResizeFields form={form} onChange={changeForm} />
    </Screen>
  );
}
