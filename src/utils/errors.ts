export type ErrorCode =
  | 'camera-unavailable'
  | 'cancelled'
  | 'damaged-file'
  | 'file-too-large'
  | 'incorrect-password'
  | 'invalid-dimensions'
  | 'invalid-form-value'
  | 'password-required'
  | 'permission-denied'
  | 'scanner-unavailable'
  | 'signature-not-found'
  | 'storage-full'
  | 'too-many-pages'
  | 'xfa-form';

/** An expected failure. `message` is for programmers; screens translate `code`. */
export class AppError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'AppError';
    this.code = code;
  }
}

export function getErrorCode(error: unknown): ErrorCode | 'unexpected' {
  return error instanceof AppError ? error.code : 'unexpected';
}
