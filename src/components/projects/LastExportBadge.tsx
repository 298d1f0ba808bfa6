import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/common/Badge';
import {
  getDecidingBytes,
  getResultLimits,
  getResultStatus,
} from '@/components/export/resultStatus';
import { useFormatSize } from '@/hooks/useFormatSize';
import type { ExportResult } from '@/types/export';
import type { Project } from '@/types/project';

interface Props {
  project: Project;
  result: ExportResult;
}

export function LastExportBadge({ project, result }: Props): ReactNode {
  const { t } = useTranslation();
  const limits = getResultLimits(project, result);
  const formatSize = useFormatSize(limits);
  const size = formatSize(getDecidingBytes(result, limits));
  const status = getResultStatus(result, limits);

  if (result.projectRevision !== project.revision) {
    return <Badge label={t('projects.exportOutdated', { size })} />;
  }
  if (status === 'too-large' || status === 'too-small') {
    const label = `${size} · ${t(`export.size.status.${status}`)}`;
    return <Badge tone="danger" icon={CircleAlert} label={label} />;
  }
  return <Badge tone="success" icon={CircleCheck} label={size} />;
}
