import { useRef } from 'react';

/**
 * Returns `action` guarded against a double tap: a call is ignored while an
 * earlier one is pending, as it is until a picker or share sheet closes.
 */
export function useExclusiveAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<void>,
  onError: (error: unknown) => void,
): (...args: Args) => void {
  const isPending = useRef(false);

  return async (...args) => {
    if (isPending.current) {
      return;
    }
    isPending.current = true;
    try {
      await action(...args);
    } catch (error) {
      onError(error);
    } finally {
      isPending.current = false;
    }
  };
}
