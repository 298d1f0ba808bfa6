import { AppError } from '@/utils/errors';

const YIELD_INTERVAL_MS = 50;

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

/** Rate-limits `yieldToEventLoop`, for steps that take less time than a timer takes to fire. */
export function createPeriodicYield(signal?: AbortSignal): () => Promise<void> {
  let nextYieldTime = 0;
  return async () => {
    if (Date.now() >= nextYieldTime) {
      await yieldToEventLoop(signal);
      nextYieldTime = Date.now() + YIELD_INTERVAL_MS;
    }
  };
}
