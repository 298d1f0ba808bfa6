import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadingView } from '@/components/common/LoadingView';
import { Screen } from '@/components/common/Screen';
import { CaptureStatusView } from '@/components/scan/CaptureStatusView';
import { PhotoReview } from '@/components/scan/PhotoReview';
import { useCapture } from '@/components/scan/useCapture';
import type { ScreenProps } from '@/navigation/routes';

export function ScannerScreen(props: ScreenProps<'Scanner'>): ReactNode {
  const { t } = useTranslation();
  const capture = useCapture(props);
  const { project, photoPageId } = capture;

  if (capture.isTakingPhoto) {
    return (
      <Screen title={t('import.takePhoto')}>
        <LoadingView />
      </Screen>
    );
  }
  if (project && photoPageId) {
    return (
      <PhotoReview
        project={project}
        pageId={photoPageId}
        onTakePhoto={capture.takePhoto}
        onDone={capture.openEditor}
      />
    );
  }
  return (
    <Screen title={t('import.scan')}>
      <CaptureStatusView capture={capture} />
    </Screen>
  );
}
