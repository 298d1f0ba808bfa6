import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { ResultFooter } from '@/components/common/ResultFooter';
import { Screen } from '@/components/common/Screen';
import { SizeSummary } from '@/components/common/SizeSummary';
import { useServices } from '@/contexts/AppContext';
import {
  getDecidingBytes,
  getResultStatus,
} from '@/engine/export/resultStatus';
import { useAppNavigation } from '@/navigation/routes';
import { resolveDataPath } from '@/storage/paths';
import { FileRows } from './FileRows';
import { LargestPages } from './LargestPages';
import { QualityReading } from './QualityReading';
import { ResultAdvice, type ResultAdviceProps } from './ResultAdvice';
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
  const navigation = useAppNavigation();
  const { fileSystem } = useServices();
  const { project, result, limits } = adviceProps;
  const fileCount = result.files.length;
  return (
    <Screen
      title={t('export.title')}
      footer={
        <ResultFooter
          paths={result.files.map(file =>
            resolveDataPath(fileSystem, file.path),
          )}
          mimeType={
            result.options.format === 'jpg' ? 'image/jpeg' : 'application/pdf'
          }
          saveToPhotosLabel={t('export.saveToPhotos')}
          onChangeOptions={onChangeOptions}
          onPreview={() =>
            navigation.navigate('ExportPreview', { projectId: project.id })
          }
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
