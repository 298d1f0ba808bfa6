import Eye from 'lucide-react-native/icons/eye';
import FolderDown from 'lucide-react-native/icons/folder-down';
import ImageDown from 'lucide-react-native/icons/image-down';
import Share from 'lucide-react-native/icons/share';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFileOutput } from '@/hooks/useFileOutput';
import type { OutputMimeType } from '@/services/fileOutput';
import { Button } from './Button';
import { ToolButton } from './ToolButton';

interface Props {
  /** Absolute paths of the finished files. */
  paths: string[];
  mimeType: OutputMimeType;
  /** Shown only for JPGs. */
  saveToPhotosLabel: string;
  onChangeOptions: () => void;
  onPreview?: () => void;
}

/** Share and the ways to save a finished export or photo. */
export function ResultFooter({
  paths,
  mimeType,
  saveToPhotosLabel,
  onChangeOptions,
  onPreview,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { shareFiles, saveToFiles, saveToPhotos } = useFileOutput(
    paths,
    mimeType,
  );
  return (
    <>
      <View style={styles.tools}>
        <ToolButton
          icon={SlidersHorizontal}
          label={t('export.changeOptions')}
          onPress={onChangeOptions}
        />
        {onPreview && (
          <ToolButton
            icon={Eye}
            label={t('export.preview.title')}
            onPress={onPreview}
          />
        )}
        <ToolButton
          icon={FolderDown}
          label={t('export.saveToFiles')}
          onPress={saveToFiles}
        />
        {mimeType === 'image/jpeg' && (
          <ToolButton
            icon={ImageDown}
            label={saveToPhotosLabel}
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
