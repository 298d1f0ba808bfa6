import Palette from 'lucide-react-native/icons/palette';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { findPreset } from '@/data/presets';
import {
  getDecidingBytes,
  getQualityLevel,
} from '@/engine/export/resultStatus';
import { listSourcePages } from '@/engine/project/pages';
import { useFormatSize } from '@/hooks/useFormatSize';
import type { ExportResult } from '@/types/export';
import type { SourcePage } from '@/types/page';
import type { Project } from '@/types/project';
import type { SizeLimits } from '@/utils/byteSize';
import { FallbackActions } from './FallbackActions';
import type { SwitchedFilter } from './useFilterSwitch';

export interface ResultAdviceProps {
  project: Project;
  result: ExportResult;
  limits: SizeLimits;
  onSwitchFilter: (filter: SwitchedFilter, pages: SourcePage[]) => void;
  onSplit: () => void;
}

/** Says why the portal may refuse `result`, and offers the actions that help. */
export function ResultAdvice({
  project,
  result,
  limits,
  onSwitchFilter,
  onSplit,
}: ResultAdviceProps): ReactNode {
  const { t } = useTranslation();
  const formatSize = useFormatSize(limits);
  const { maxBytes, minBytes = null } = limits;
  const bytes = getDecidingBytes(result, limits);
  const isTooSmall = minBytes !== null && bytes < minBytes;
  const colorlessPages = listSourcePages(project.pages).filter(
    page => page.filter !== 'original',
  );
  const isColorMissing =
    colorlessPages.length > 0 && findPreset(project.presetId)?.requiresColor;

  const fallbackActions = (
    <FallbackActions
      project={project}
      result={result}
      onRemoveColor={pages => onSwitchFilter('bw', pages)}
      onSplit={onSplit}
    />
  );
  const colorButton = colorlessPages.length > 0 && (
    <Button
      variant="secondary"
      icon={Palette}
      label={t('export.fallbacks.color')}
      onPress={() => onSwitchFilter('original', colorlessPages)}
    />
  );

  return (
    <>
      {!result.fitted && maxBytes !== null && (
        <Notice
          tone="danger"
          title={t('export.cannotReach', {
            limit: formatSize(maxBytes),
            size: formatSize(bytes),
          })}
          message={t('export.cannotReachAdvice')}
        >
          {fallbackActions}
        </Notice>
      )}
      {result.fitted && getQualityLevel(result) === 'low' && (
        <Notice
          tone="warning"
          title={t('export.lowQualityTitle')}
          message={t('export.lowQualityAdvice')}
        >
          {fallbackActions}
        </Notice>
      )}
      {isTooSmall && (
        <Notice
          tone="danger"
          title={t('export.tooSmall', { size: formatSize(minBytes) })}
          message={t('export.tooSmallAdvice')}
        >
          {!isColorMissing && colorButton}
        </Notice>
      )}
      {isColorMissing && (
        <Notice tone="warning" message={t('export.colorRequired')}>
          {colorButton}
        </Notice>
      )}
    </>
  );
}
