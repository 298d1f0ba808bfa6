import { useEffect, useEffectEvent, useState } from 'react';
import { yieldToEventLoop } from '@/engine/scheduling';

interface LoadResult<Value> {
  value?: Value;
  error?: unknown;
}

/**
 * Runs `loadValue` whenever the JSON of `inputs` changes. While `isLoading`,
 * `value` is still that of the previous inputs.
 */
export function useAsyncValue<Value>(
  inputs: unknown[],
  loadValue: (signal: AbortSignal) => Promise<Value>,
): LoadResult<Value> & { isLoading: boolean } {
  const key = JSON.stringify(inputs);
  const [result, setResult] = useState<LoadResult<Value> & { key?: string }>(
    {},
  );

  const loadResult = useEffectEvent(
    async (signal: AbortSignal): Promise<LoadResult<Value>> => {
      try {
        await yieldToEventLoop(signal);
        return { value: await loadValue(signal) };
      } catch (error) {
        return { error };
      }
    },
  );

  useEffect(() => {
    const controller = new AbortController();
    void loadResult(controller.signal).then(nextResult => {
      if (!controller.signal.aborted) {
        setResult({ ...nextResult, key });
      }
    });
    return () => controller.abort();
  }, [key]);

  const isLoading = result.key !== key;
  return {
    value: result.value,
    error: isLoading ? undefined : result.error,
    isLoading,
  };
}
