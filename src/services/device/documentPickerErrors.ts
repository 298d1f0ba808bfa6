import { errorCodes, isErrorWithCode } from '@react-native-documents/picker';

/** The document picker reports a cancel as a rejection. */
export function isCancelError(error: unknown): boolean {
  return isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED;
}
