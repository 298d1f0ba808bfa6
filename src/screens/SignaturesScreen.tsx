import Plus from 'lucide-react-native/icons/plus';
import SignatureIcon from 'lucide-react-native/icons/signature';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { StatusView } from '@/components/common/StatusView';
import { SignatureCard } from '@/components/signatures/SignatureCard';
import { useSignatures } from '@/components/signatures/useSignatures';
import { useSignatureStore } from '@/contexts/AppContext';
import { useToastControls } from '@/contexts/ToastContext';
import type { ScreenProps } from '@/navigation/routes';
import type { Signature } from '@/types/signature';

export function SignaturesScreen({
  navigation,
}: ScreenProps<'Signatures'>): ReactNode {
  const { t } = useTranslation();
  const { showToast, showError } = useToastControls();
  const signatures = useSignatures();
  const deleteSignature = useSignatureStore(state => state.deleteSignature);
  const [pendingDeletion, setPendingDeletion] = useState<Signature | null>(
    null,
  );

  return (
    <Screen
      title={t('signatures.title')}
      footer={
        <Button
          icon={Plus}
          label={t('signatures.new')}
          onPress={() => navigation.navigate('NewSignature')}
        />
      }
    >
      {signatures.length === 0 && (
        <StatusView
          icon={SignatureIcon}
          title={t('signatures.emptyTitle')}
          message={t('signatures.emptyMessage')}
        />
      )}
      {signatures.map(signature => (
        <SignatureCard key={signature.id} signature={signature}>
          <IconButton
            icon={Trash}
            color="textSecondary"
            label={t('signatures.delete')}
            onPress={() => setPendingDeletion(signature)}
          />
        </SignatureCard>
      ))}
      {pendingDeletion && (
        <ConfirmDialog
          title={t('signatures.deleteTitle')}
          message={t('signatures.deleteMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={() =>
            deleteSignature(pendingDeletion).then(
              () => showToast(t('signatures.deleted')),
              showError,
            )
          }
          onClose={() => setPendingDeletion(null)}
        />
      )}
    </Screen>
  );
}
