import { yieldToEventLoop } from '../../scheduling';

const YIELD_INTERVAL_MS = 50;

/** Rate-limits `yieldToEventLoop`: most pages take less time to copy than a timer takes to fire. */
export function createPeriodicYield(signal?: AbortSignal): () => Promise<void> {
  let nextYieldTime = 0;
  return async () => {
    if (Date.now() >= nextYieldTime) {
      await yieldToEventLoop(signal);
      nextYieldTime = Date.now() + YIELD_INTERVAL_MS;
    }
  };
}
