import Eye from 'lucide-react-native/icons/eye';
import FolderDown from 'lucide-react-native/icons/folder-down';
import ImageDown from 'lucide-react-native/icons/image-down';
import Share from 'lucide-react-native/icons/share';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { ToolButton } from '@/components/common/ToolButton';
import { useServices } from '@/contexts/AppContext';
import { useFileOutput } from '@/hooks/useFileOutput';
import { useAppNavigation } from '@/navigation/routes';
import { resolveDataPath } from '@/storage/paths';
import type { ExportResult } from '@/types/export';

interface Props {
  projectId: string;
  result: ExportResult;
  onChangeOptions: () => void;
}

export function ResultFooter({
  projectId,
  result,
  onChangeOptions,
}: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { fileSystem } = useServices();
  const isJpg = result.options.format === 'jpg';
  const { shareFiles, saveToFiles, saveToPhotos } = useFileOutput(
    result.files.map(file => resolveDataPath(fileSystem, file.path)),
    isJpg ? 'image/jpeg' : 'application/pdf',
  );
  return (
    <>
      <View style={styles.tools}>
        <ToolButton
          icon={SlidersHorizontal}
          label={t('export.changeOptions')}
          onPress={onChangeOptions}
        />
        <ToolButton
          icon={Eye}
          label={t('export.preview.title')}
          onPress={() => navigation.navigate('ExportPreview', { projectId })}
        />
        <ToolButton
          icon={FolderDown}
          label={t('export.saveToFiles')}
          onPress={saveToFiles}
        />
        {isJpg && (
          <ToolButton
            icon={ImageDown}
            label={t('export.saveToPhotos')}
            onPress={saveToPhotos}
          />
        )}
      </View>
      <Button icon={Share} label={t('export.share')} onPress={shareFiles} />
    </>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row' },
});
