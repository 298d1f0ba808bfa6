import FileImage from 'lucide-react-native/icons/file-image';
import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { useFormatSize } from '@/hooks/useFormatSize';
import { useJoinDetails } from '@/hooks/useJoinDetails';
import type { ExportResult } from '@/types/export';
import {
  getSizeStatus,
  isFailingStatus,
  type SizeLimits,
} from '@/utils/byteSize';
import { getBaseName } from '@/utils/filePath';
import { DetailRow } from './DetailRow';

const COLLAPSED_ROW_COUNT = 3;

interface Props {
  result: ExportResult;
  limits: SizeLimits;
}

export function FileRows({ result, limits }: Props): ReactNode {
  const { t } = useTranslation();
  const joinDetails = useJoinDetails();
  const formatSize = useFormatSize(limits);
  const { files, options } = result;
  // The button takes a row itself, so it never hides only one.
  const [isCollapsed, setIsCollapsed] = useState(
    files.length > COLLAPSED_ROW_COUNT + 1,
  );
  const visibleFiles = isCollapsed
    ? files.slice(0, COLLAPSED_ROW_COUNT)
    : files;
  const isPdf = options.format === 'pdf';
  return (
    <>
      {visibleFiles.map(({ path, bytes, pageCount }) => {
        const status = getSizeStatus(bytes, limits);
        const isFailing = isFailingStatus(status);
        const details = [
          isPdf && t('common.pageCount', { count: pageCount }),
          (!isPdf || files.length > 1) && formatSize(bytes),
          isFailing && files.length > 1 && t(`export.size.status.${status}`),
        ];
        return (
          <DetailRow
            key={path}
            icon={isPdf ? FileText : FileImage}
            iconColor={isFailing ? 'danger' : 'textSecondary'}
            label={getBaseName(path)}
            description={joinDetails(details)}
          />
        );
      })}
      {isCollapsed && (
        <Button
          variant="secondary"
          label={t('export.showAllFiles')}
          onPress={() => setIsCollapsed(false)}
        />
      )}
    </>
  );
}
