import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PromptDialog } from '@/components/common/PromptDialog';
import type { PasswordPrompt } from '@/store/passwordStore';

export function PasswordDialog({
  prompt,
}: {
  prompt: PasswordPrompt;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <PromptDialog
      title={t('password.title')}
      message={t('password.message', { name: prompt.fileName })}
      label={t('password.label')}
      submitLabel={t('password.unlock')}
      error={prompt.isRetry ? t('errors.incorrect-password') : undefined}
      inputProps={{
        secureTextEntry: true,
        autoCapitalize: 'none',
        autoComplete: 'off',
        autoCorrect: false,
      }}
      onSubmit={prompt.submitPassword}
      onClose={() => prompt.submitPassword(null)}
    />
  );
}
