import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { useServices } from '@/contexts/AppContext';
import { useToastControls } from '@/contexts/ToastContext';
import { useAppStateListener } from '@/hooks/useAppStateListener';

/** Renders nothing unless the system limits the app to selected photos. */
export function LimitedAccessNotice(): ReactNode {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const { showError } = useToastControls();
  const [isLimited, setIsLimited] = useState(false);

  const checkAccess = useCallback(() => {
    permissions.hasLimitedPhotoAccess().then(setIsLimited, showError);
  }, [permissions, showError]);
  useEffect(checkAccess, [checkAccess]);
  useAppStateListener('enterForeground', checkAccess);

  return (
    isLimited && (
      <Notice message={t('import.limitedAccess')}>
        <Button
          variant="secondary"
          label={t('import.changeAccess')}
          onPress={() => permissions.openSettings().catch(showError)}
        />
      </Notice>
    )
  );
}
