import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Files from 'lucide-react-native/icons/files';
import Images from 'lucide-react-native/icons/images';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Settings from 'lucide-react-native/icons/settings';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { StatusView } from '@/components/common/StatusView';
import { useServices } from '@/contexts/AppContext';
import { useToastControls } from '@/contexts/ToastContext';
import type { Tone } from '@/theme';
import type { Capture, CaptureStatus } from './useCapture';

interface StatusContent {
  icon: LucideIcon;
  tone?: Tone;
  /** The first is the suggested one. */
  actions: ComponentProps<typeof Button>[];
}

export function CaptureStatusView({
  capture,
}: {
  capture: Capture;
}): ReactNode {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const { showError } = useToastControls();

  const takePhoto = {
    label: t('import.takePhoto'),
    icon: Camera,
    onPress: capture.takePhoto,
  };
  const scanAgain = {
    label: t('scan.scanAgain'),
    icon: ScanLine,
    onPress: capture.scanPages,
  };
  const importPhotos = {
    label: t('import.photos'),
    icon: Images,
    onPress: capture.importPhotos,
  };
  const openSettings = {
    label: t('common.openSettings'),
    icon: Settings,
    onPress: () => permissions.openSettings().catch(showError),
  };

  const contentByStatus: Record<CaptureStatus, StatusContent> = {
    scanning: { icon: ScanLine, actions: [takePhoto] },
    'no-pages': { icon: ScanLine, actions: [takePhoto, scanAgain] },
    'scanner-unavailable': {
      icon: ScanLine,
      tone: 'warning',
      actions: [takePhoto, importPhotos],
    },
    'permission-denied': {
      icon: CameraOff,
      tone: 'warning',
      actions: [openSettings, importPhotos],
    },
    'camera-unavailable': {
      icon: CameraOff,
      tone: 'warning',
      actions: [importPhotos],
    },
    'project-full': {
      icon: Files,
      tone: 'warning',
      actions: [{ label: t('common.ok'), onPress: capture.openEditor }],
    },
  };
  const { icon, tone, actions } = contentByStatus[capture.status];

  return (
    <StatusView
      icon={icon}
      tone={tone}
      title={t(`scan.status.${capture.status}.title`)}
      message={t(`scan.status.${capture.status}.message`)}
    >
      {actions.map((action, index) => (
        <Button
          key={action.label}
          {...action}
          variant={index === 0 ? 'primary' : 'secondary'}
        />
      ))}
    </StatusView>
  );
}
