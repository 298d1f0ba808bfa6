import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';
import type { MenuAction } from '@/components/common/MenuSheet';
import { useServices } from '@/contexts/AppContext';
import { useToastControls } from '@/contexts/ToastContext';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useAppNavigation } from '@/navigation/routes';
import { createId } from '@/utils/createId';
import { useImportFiles } from './useImportFiles';

type AddPagesActions = Record<
  'scan' | 'takePhoto' | 'importPhotos' | 'importPdf',
  MenuAction
>;

/** The ways to add pages to `projectId`, or to a new project when it is null. */
export function useAddPagesActions(projectId: string | null): AddPagesActions {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { photoPicker, pdfPicker } = useServices();
  const { showError } = useToastControls();
  const importFiles = useImportFiles();

  async function pickAndImport(sourceType: 'photo' | 'pdf'): Promise<void> {
    const files =
      sourceType === 'pdf'
        ? await pdfPicker.pickPdfs()
        : await photoPicker.pickPhotos({ allowMultiple: true });
    const targetId = projectId ?? createId();
    const pages = await importFiles({ projectId: targetId, files, sourceType });
    if (projectId === null && pages.length > 0) {
      navigation.navigate('Editor', { projectId: targetId });
    }
  }

  const startImport = useExclusiveAction(pickAndImport, showError);

  return {
    scan: {
      label: t('import.scan'),
      icon: ScanLine,
      onPress: () =>
        navigation.navigate('Scanner', { projectId, method: 'scanner' }),
    },
    takePhoto: {
      label: t('import.takePhoto'),
      icon: Camera,
      onPress: () =>
        navigation.navigate('Scanner', { projectId, method: 'camera' }),
    },
    importPhotos: {
      label: t('import.photos'),
      icon: Images,
      onPress: () => startImport('photo'),
    },
    importPdf: {
      label: t('import.pdf'),
      icon: FileText,
      onPress: () => startImport('pdf'),
    },
  };
}
