import Contrast from 'lucide-react-native/icons/contrast';
import FileMinus from 'lucide-react-native/icons/file-minus';
import Files from 'lucide-react-native/icons/files';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { listConvertiblePages } from '@/engine/export/listConvertiblePages';
import { useAppNavigation } from '@/navigation/routes';
import type { ExportResult } from '@/types/export';
import type { SourcePage } from '@/types/page';
import type { Project } from '@/types/project';
import { useSplitFileCount } from './useSplitFileCount';

interface Props {
  project: Project;
  result: ExportResult;
  onRemoveColor: (pages: SourcePage[]) => void;
  onSplit: () => void;
}

/** The ways to a smaller or sharper file that apply to `result`. */
export function FallbackActions({
  project,
  result,
  onRemoveColor,
  onSplit,
}: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const splitFileCount = useSplitFileCount(project, result);
  const convertiblePages = listConvertiblePages(project, result);
  const hasSeveralPages = result.pageCount > 1;
  if (convertiblePages.length === 0 && !hasSeveralPages) {
    return null;
  }
  return (
    <Card isPadded={false}>
      {convertiblePages.length > 0 && (
        <ListRow
          icon={Contrast}
          hasChevron
          label={t('export.fallbacks.blackAndWhite')}
          description={t('export.fallbacks.blackAndWhiteDescription')}
          onPress={() => onRemoveColor(convertiblePages)}
        />
      )}
      {splitFileCount !== 1 && (
        <ListRow
          icon={Files}
          hasChevron
          label={
            splitFileCount === null
              ? t('export.fallbacks.split')
              : t('export.fallbacks.splitCount', { count: splitFileCount })
          }
          description={t('export.fallbacks.splitDescription')}
          onPress={onSplit}
        />
      )}
      {hasSeveralPages && (
        <ListRow
          icon={FileMinus}
          hasChevron
          label={t('export.fallbacks.removePages')}
          description={t('export.fallbacks.removePagesDescription')}
          onPress={() =>
            navigation.popTo('Editor', {
              projectId: project.id,
              selectionMode: 'delete',
            })
          }
        />
      )}
    </Card>
  );
}
