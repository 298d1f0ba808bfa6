import ImagePlus from 'lucide-react-native/icons/image-plus';
import SquareUser from 'lucide-react-native/icons/square-user';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { StatusView } from '@/components/common/StatusView';
import { LimitedAccessNotice } from '@/components/import/LimitedAccessNotice';
import { ResizeFormStep } from '@/components/photoResize/ResizeFormStep';
import { ResizeResultStep } from '@/components/photoResize/ResizeResultStep';
import { usePhotoResize } from '@/components/photoResize/usePhotoResize';

export function PhotoResizeScreen(): ReactNode {
  const { t } = useTranslation();
  const photoResize = usePhotoResize();
  const { photo, form, result } = photoResize;

  if (result) {
    return (
      <ResizeResultStep
        result={result}
        bytesPerMegabyte={form.preset?.bytesPerMegabyte}
        onChangeOptions={photoResize.clearResult}
      />
    );
  }
  if (photo) {
    return <ResizeFormStep photo={photo} photoResize={photoResize} />;
  }
  return (
    <Screen title={t('tabs.photoResize')}>
      <StatusView
        icon={SquareUser}
        title={t('photoResize.emptyTitle')}
        message={t('photoResize.emptyMessage')}
      >
        <Button
          icon={ImagePlus}
          label={t('photoResize.choosePhoto')}
          isBusy={photoResize.isImporting}
          onPress={photoResize.pickPhoto}
        />
        <LimitedAccessNotice />
      </StatusView>
    </Screen>
  );
}
