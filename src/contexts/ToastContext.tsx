import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { getErrorCode } from '@/utils/errors';
import { useRequiredContext } from './useRequiredContext';

const MESSAGE_TIMEOUT_MS = 5000;
const ACTION_TIMEOUT_MS = 10_000;

interface ToastAction {
  label: string;
  onPress: () => void;
}

interface ToastMessage {
  text: string;
  action?: ToastAction;
}

interface ToastControls {
  /** Replaces the current toast. */
  showToast(text: string, action?: ToastAction): void;
  /** Shows the translated text for the code of `error`. */
  showError(error: unknown): void;
  hideToast(): void;
}

const ToastControlsContext = createContext<ToastControls | null>(null);
ToastControlsContext.displayName = 'ToastControlsContext';
const ToastMessageContext = createContext<ToastMessage | null>(null);

export function ToastHost({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const [message, setMessage] = useState<ToastMessage | null>(null);

  useEffect(() => {
    if (!message) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(message.text);
    const timer = setTimeout(
      () => setMessage(null),
      message.action ? ACTION_TIMEOUT_MS : MESSAGE_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [message]);

  const controls = useMemo<ToastControls>(
    () => ({
      showToast: (text, action) => setMessage({ text, action }),
      showError: error =>
        setMessage({ text: t(`errors.${getErrorCode(error)}`) }),
      hideToast: () => setMessage(null),
    }),
    [t],
  );

  return (
    <ToastControlsContext value={controls}>
      <ToastMessageContext value={message}>{children}</ToastMessageContext>
    </ToastControlsContext>
  );
}

export function useToastControls(): ToastControls {
  return useRequiredContext(ToastControlsContext);
}

export function useToastMessage(): ToastMessage | null {
  return useContext(ToastMessageContext);
}
