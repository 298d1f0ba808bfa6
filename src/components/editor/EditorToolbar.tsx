import FileOutput from 'lucide-react-native/icons/file-output';
import IdCard from 'lucide-react-native/icons/id-card';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ToolButton } from '@/components/common/ToolButton';
import { hasFormFields } from '@/engine/project/pdfSources';
import { useAppNavigation, type SelectionMode } from '@/navigation/routes';
import type { Project } from '@/types/project';

interface Props {
  project: Project;
  onStartSelection: (mode: SelectionMode) => void;
}

export function EditorToolbar({ project, onStartSelection }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const singlePages = project.pages.filter(
    page => page.sourceType !== 'composite',
  );
  return (
    <View role="toolbar" style={styles.toolbar}>
      {hasFormFields(project, project.pages) && (
        <ToolButton
          icon={TextCursorInput}
          label={t('editor.fillForm')}
          onPress={() =>
            navigation.navigate('FormFill', { projectId: project.id })
          }
        />
      )}
      <ToolButton
        icon={IdCard}
        label={t('editor.combine.title')}
        disabled={singlePages.length < 2}
        onPress={() => onStartSelection('combine')}
      />
      <ToolButton
        icon={FileOutput}
        label={t('editor.extract.title')}
        onPress={() => onStartSelection('extract')}
      />
      <ToolButton
        icon={Trash}
        label={t('editor.delete.title')}
        onPress={() => onStartSelection('delete')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row' },
});
