import { ZodError } from 'zod';
import { getErrorCode } from '@/utils/errors';

/** A fault in the job itself, which the app's screens cannot produce. */
export class JobError extends Error {
  constructor(
    readonly code: 'input-not-found' | 'invalid-job',
    message: string,
  ) {
    super(message);
    this.name = 'JobError';
  }
}

export function getJobErrorCode(error: unknown): string {
  if (error instanceof ZodError) {
    return 'invalid-job';
  }
  return error instanceof JobError ? error.code : getErrorCode(error);
}
