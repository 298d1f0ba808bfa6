import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { spacing } from '@/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { ModalLayer } from './ModalLayer';

interface Props {
  title: string;
  message?: string;
  onClose: () => void;
}

/** A tap outside does not close a dialog, so typed text is not lost by accident. */
export function Dialog({
  title,
  message,
  onClose,
  children,
}: PropsWithChildren<Props>): ReactNode {
  useAnnouncement(title);
  return (
    <ModalLayer position="center" onClose={onClose}>
      <Card role="dialog" isPadded={false} style={styles.dialog}>
        <ScrollView
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
        >
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          {message !== undefined && (
            <AppText color="textSecondary">{message}</AppText>
          )}
          {children}
        </ScrollView>
      </Card>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexShrink: 1,
    width: '90%',
    maxWidth: 340,
    alignSelf: 'center',
    marginBottom: spacing.xxl,
  },
  content: { padding: spacing.lg, gap: spacing.lg },
});
