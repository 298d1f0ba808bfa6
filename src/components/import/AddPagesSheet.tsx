import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MenuSheet } from '@/components/common/MenuSheet';
import { spacing } from '@/theme';
import { LimitedAccessNotice } from './LimitedAccessNotice';
import { useAddPagesActions } from './useAddPagesActions';

interface Props {
  title: string;
  /** Null starts a new project. */
  projectId: string | null;
  onClose: () => void;
}

export function AddPagesSheet({ title, projectId, onClose }: Props): ReactNode {
  const actions = useAddPagesActions(projectId);
  return (
    <MenuSheet title={title} actions={Object.values(actions)} onClose={onClose}>
      <View style={styles.notice}>
        <LimitedAccessNotice />
      </View>
    </MenuSheet>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.lg },
});
