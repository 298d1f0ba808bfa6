import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/common/Badge';
import {
  getDecidingBytes,
  getResultLimits,
  getResultStatus,
} from '@/engine/export/resultStatus';
import { useFormatSize } from '@/hooks/useFormatSize';
import { useJoinDetails } from '@/hooks/useJoinDetails';
import type { ExportResult } from '@/types/export';
import type { Project } from '@/types/project';
import { isFailingStatus } from '@/utils/byteSize';

interface Props {
  project: Project;
  result: ExportResult;
}

export function LastExportBadge({ project, result }: Props): ReactNode {
  const { t } = useTranslation();
  const joinDetails = useJoinDetails();
  const limits = getResultLimits(project, result);
  const formatSize = useFormatSize(limits);
  const size = formatSize(getDecidingBytes(result, limits));
  const status = getResultStatus(result, limits);

  if (result.projectRevision !== project.revision) {
    return <Badge label={t('projects.exportOutdated', { size })} />;
  }
  if (isFailingStatus(status)) {
    const label = joinDetails([size, t(`export.size.status.${status}`)]);
    return <Badge tone="danger" icon={CircleAlert} label={label} />;
  }
  return <Badge tone="success" icon={CircleCheck} label={size} />;
}
