import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `listener` each time the app enters or leaves the foreground, as `event` selects. */
export function useAppStateListener(
  event: 'enterForeground' | 'leaveForeground',
  listener: () => void,
): void {
  const handleChange = useEffectEvent((isActive: boolean) => {
    if (event === (isActive ? 'enterForeground' : 'leaveForeground')) {
      listener();
    }
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      handleChange(state === 'active'),
    );
    return () => subscription.remove();
  }, []);
}
