import ScanText from 'lucide-react-native/icons/scan-text';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getQualityLevel } from '@/engine/export/resultStatus';
import { useJoinDetails } from '@/hooks/useJoinDetails';
import type { ExportResult } from '@/types/export';
import { DetailRow } from './DetailRow';

export function QualityReading({
  result,
}: {
  result: ExportResult;
}): ReactNode {
  const { t } = useTranslation();
  const joinDetails = useJoinDetails();
  const { dpi, jpegQuality } = result;
  const level = getQualityLevel(result);
  const figures = [
    jpegQuality !== null &&
      t('export.quality.jpeg', {
        quality: jpegQuality,
        formatParams: { quality: { style: 'percent' } },
      }),
    dpi === null
      ? t('export.quality.copied')
      : t('export.quality.dpi', { dpi }),
  ];
  return (
    <DetailRow
      icon={level === 'low' ? TriangleAlert : ScanText}
      iconColor={level === 'low' ? 'warning' : 'textSecondary'}
      label={t(`export.quality.${level}`)}
      description={joinDetails(figures)}
    />
  );
}
