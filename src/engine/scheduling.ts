import { AppError } from '@/utils/errors';

/**
 * Lets the UI run between blocking Skia calls, then rejects with `cancelled`
 * if `signal` is aborted.
 */
export async function yieldToEventLoop(signal?: AbortSignal): Promise<void> {
  await new Promise(resolve => setTimeout(resolve, 0));
  if (signal?.aborted) {
    throw new AppError('cancelled', 'The operation was aborted by its signal');
  }
}
