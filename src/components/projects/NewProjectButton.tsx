import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { AddPagesSheet } from '@/components/import/AddPagesSheet';
import { useToastMessage } from '@/contexts/ToastContext';
import { radius, spacing, useColors } from '@/theme';

const BUTTON_SIZE = 56;

/** The bottom padding that keeps a list's last row clear of the button. */
export const NEW_PROJECT_BUTTON_INSET = BUTTON_SIZE + 2 * spacing.lg;

export function NewProjectButton(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const hasToast = useToastMessage() !== null;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = t('projects.newDocument');
  return (
    <>
      <Touchable
        aria-label={label}
        onPress={() => setIsSheetOpen(true)}
        style={[
          styles.button,
          hasToast && styles.aboveToast,
          { backgroundColor: colors.accent },
        ]}
      >
        <Icon icon={Plus} size={28} color="onAccent" />
      </Touchable>
      {isSheetOpen && (
        <AddPagesSheet
          title={label}
          projectId={null}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    end: spacing.lg,
    bottom: spacing.lg,
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  aboveToast: { bottom: NEW_PROJECT_BUTTON_INSET },
});
