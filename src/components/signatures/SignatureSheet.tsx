import { useIsFocused } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/common/Sheet';
import { Touchable } from '@/components/common/Touchable';
import { useAppNavigation } from '@/navigation/routes';
import { spacing } from '@/theme';
import type { Signature } from '@/types/signature';
import { SignatureCard } from './SignatureCard';
import { useSignatures } from './useSignatures';

interface Props {
  onSelect: (signature: Signature) => void;
  onClose: () => void;
}

/**
 * Offers the saved signatures. Choosing one closes the sheet, and one that is
 * created from here is chosen on return.
 */
export function SignatureSheet({ onSelect, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const signatures = useSignatures();
  const [initialSignatures] = useState(signatures);
  const createdSignature = signatures.find(
    signature => !initialSignatures.includes(signature),
  );

  function selectSignature(signature: Signature): void {
    onClose();
    onSelect(signature);
  }

  const selectCreatedSignature = useEffectEvent(selectSignature);
  useEffect(() => {
    if (isFocused && createdSignature) {
      selectCreatedSignature(createdSignature);
    }
  }, [isFocused, createdSignature]);

  const isEmpty = signatures.length === 0;
  return (
    <Sheet title={t('signatures.title')} onClose={onClose}>
      <View style={styles.content}>
        {isEmpty && (
          <AppText color="textSecondary">
            {t('signatures.emptyMessage')}
          </AppText>
        )}
        {signatures.map(signature => (
          <Touchable
            key={signature.id}
            onPress={() => selectSignature(signature)}
          >
            <SignatureCard signature={signature} />
          </Touchable>
        ))}
        <Button
          variant={isEmpty ? 'primary' : 'secondary'}
          icon={Plus}
          label={t('signatures.new')}
          onPress={() => navigation.navigate('NewSignature')}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    gap: spacing.md,
  },
});
