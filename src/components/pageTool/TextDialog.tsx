import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DiscardDialog } from '@/components/common/DiscardDialog';
import { PromptDialog } from '@/components/common/PromptDialog';

const MAX_TEXT_LENGTH = 500;

interface Props {
  initialText: string;
  onSubmit: (text: string) => void;
  onClose: () => void;
}

export function TextDialog({
  initialText,
  onSubmit,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const [error, setError] = useState<string>();
  const [hasChanges, setHasChanges] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);

  function submitText(typedText: string): void {
    const text = typedText.trim();
    if (text === '') {
      setError(t('pageTool.text.required'));
    } else if (text.length > MAX_TEXT_LENGTH) {
      setError(t('pageTool.text.tooLong', { max: MAX_TEXT_LENGTH }));
    } else {
      onClose();
      onSubmit(text);
    }
  }

  return (
    <>
      <PromptDialog
        title={t('pageTool.add.kinds.text')}
        label={t('pageTool.text.label')}
        submitLabel={t('common.save')}
        initialText={initialText}
        error={error}
        inputProps={{
          multiline: true,
          onChange: event =>
            setHasChanges(event.nativeEvent.text.trim() !== initialText),
        }}
        onSubmit={submitText}
        onClose={hasChanges ? () => setIsConfirming(true) : onClose}
      />
      {isConfirming && (
        <DiscardDialog
          onConfirm={onClose}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
