import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/common/Badge';
import { useFormatSize } from '@/hooks/useFormatSize';
import type { Project } from '@/types/project';

export function LastExportBadge({ project }: { project: Project }): ReactNode {
  const { t } = useTranslation();
  const formatSize = useFormatSize();
  const { lastExport, revision } = project;
  if (!lastExport) {
    return <Badge label={t('projects.notExported')} />;
  }
  const size = formatSize(
    lastExport.files.reduce((total, file) => total + file.bytes, 0),
  );
  if (lastExport.projectRevision !== revision) {
    return <Badge label={t('projects.exportOutdated', { size })} />;
  }
  if (!lastExport.fitted) {
    return (
      <Badge
        tone="danger"
        icon={CircleAlert}
        label={t('projects.exportTooLarge', { size })}
      />
    );
  }
  return <Badge tone="success" icon={CircleCheck} label={size} />;
}
