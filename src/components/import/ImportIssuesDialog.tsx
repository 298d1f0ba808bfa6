import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Dialog } from '@/components/common/Dialog';
import type { ImportIssue } from '@/store/importStore';

interface Props {
  issues: ImportIssue[];
  onClose: () => void;
}

export function ImportIssuesDialog({ issues, onClose }: Props): ReactNode {
  const { t } = useTranslation();

  function describeIssue({ code }: ImportIssue): string {
    switch (code) {
      case 'damaged-pages':
      case 'digital-signature':
      case 'rasterized':
        return t(`import.warnings.${code}`);
      default:
        return t(`errors.${code}`);
    }
  }

  return (
    <Dialog title={t('import.issuesTitle')} onClose={onClose}>
      {issues.map((issue, index) => (
        <View key={index} accessible>
          <AppText variant="label">{issue.fileName}</AppText>
          <AppText color="textSecondary">{describeIssue(issue)}</AppText>
        </View>
      ))}
      <Button label={t('common.ok')} onPress={onClose} />
    </Dialog>
  );
}
