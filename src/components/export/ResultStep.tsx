import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Screen } from '@/components/common/Screen';
import { SizeSummary } from '@/components/common/SizeSummary';
import {
  getDecidingBytes,
  getResultStatus,
} from '@/engine/export/resultStatus';
import { FileRows } from './FileRows';
import { LargestPages } from './LargestPages';
import { QualityReading } from './QualityReading';
import { ResultAdvice, type ResultAdviceProps } from './ResultAdvice';
import { ResultFooter } from './ResultFooter';
import { ResultNotes } from './ResultNotes';

interface Props extends ResultAdviceProps {
  onChangeOptions: () => void;
}

/** `children` are notices to show under the summary. */
export function ResultStep({
  onChangeOptions,
  children,
  ...adviceProps
}: PropsWithChildren<Props>): ReactNode {
  const { t } = useTranslation();
  const { project, result, limits } = adviceProps;
  const fileCount = result.files.length;
  return (
    <Screen
      title={t('export.title')}
      footer={
        <ResultFooter
          projectId={project.id}
          result={result}
          onChangeOptions={onChangeOptions}
        />
      }
    >
      <Card>
        {fileCount > 1 && (
          <AppText variant="captionStrong" color="textSecondary">
            {getResultStatus(result, limits) === 'too-small'
              ? t('export.smallestFile', { count: fileCount })
              : t('export.largestFile', { count: fileCount })}
          </AppText>
        )}
        <SizeSummary bytes={getDecidingBytes(result, limits)} {...limits} />
        <QualityReading result={result} />
        <FileRows result={result} limits={limits} />
      </Card>
      {children}
      <ResultAdvice {...adviceProps} />
      <ResultNotes project={project} result={result} />
      {result.pageCount > 1 && (
        <LargestPages project={project} pageBytes={result.pageBytes} />
      )}
    </Screen>
  );
}
