import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Dialog } from './Dialog';
import { TextField } from './TextField';

interface FormProps {
  label: string;
  submitLabel: string;
  initialText?: string;
  error?: string;
  inputProps?: TextInputProps;
  onSubmit: (text: string) => void;
  onClose: () => void;
}

function PromptForm({
  label,
  submitLabel,
  initialText = '',
  error,
  inputProps,
  onSubmit,
  onClose,
}: FormProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState(initialText);
  return (
    <>
      <TextField
        autoFocus
        {...inputProps}
        label={label}
        error={error}
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => onSubmit(text)}
      />
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('common.cancel')}
          onPress={onClose}
        />
        <Button label={submitLabel} onPress={() => onSubmit(text)} />
      </ButtonRow>
    </>
  );
}

/** A dialog with one text field. */
export function PromptDialog({
  title,
  message,
  ...formProps
}: FormProps & { title: string; message?: string }): ReactNode {
  return (
    <Dialog title={title} message={message} onClose={formProps.onClose}>
      <PromptForm {...formProps} />
    </Dialog>
  );
}
