import Files from 'lucide-react-native/icons/files';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { StatusView } from '@/components/common/StatusView';
import { LimitedAccessNotice } from '@/components/import/LimitedAccessNotice';
import { useAddPagesActions } from '@/components/import/useAddPagesActions';
import { spacing } from '@/theme';

export function EmptyProjects(): ReactNode {
  const { t } = useTranslation();
  const { scan, importPhotos, importPdf } = useAddPagesActions(null);
  return (
    <StatusView
      icon={Files}
      title={t('projects.emptyTitle')}
      message={t('projects.emptyMessage')}
    >
      <Button {...scan} />
      <Button {...importPhotos} variant="secondary" />
      <Button {...importPdf} variant="secondary" />
      <LimitedAccessNotice />
      <View style={styles.privacy}>
        <Icon icon={ShieldCheck} size={16} color="textSecondary" />
        <AppText
          variant="caption"
          color="textSecondary"
          style={styles.privacyText}
        >
          {t('projects.privacy')}
        </AppText>
      </View>
    </StatusView>
  );
}

const styles = StyleSheet.create({
  privacy: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    marginTop: spacing.md,
  },
  privacyText: { flexShrink: 1 },
});
