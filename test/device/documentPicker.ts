// @react-native-documents/picker with mock functions in place of its native calls.
export const pick = jest.fn();
export const keepLocalCopy = jest.fn();
export const saveDocuments = jest.fn();
export const types = { pdf: 'application/pdf' };
export const errorCodes = { OPERATION_CANCELED: 'OPERATION_CANCELED' };

export function isErrorWithCode(error: object) {
  return 'code' in error;
}
