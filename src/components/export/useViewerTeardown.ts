import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

/** Time for the tiles that are already queued to finish rendering. */
const RENDER_DELAY_MS = 250;
/** A viewer that never reports its load must not trap the applicant. */
const LOAD_TIMEOUT_MS = 3000;

interface ViewerTeardown {
  /** True while the viewer must be hidden and take no touches. */
  isTearingDown: boolean;
  /** Runs `action`, which unmounts the viewer, once the viewer is idle. */
  runWhenIdle(action: () => void): void;
}

/**
 * react-native-pdf can crash on Android when it is unmounted during a render
 * (wonday/react-native-pdf#987). Where `isRequired`, this delays leaving the screen.
 */
export function useViewerTeardown(
  isRequired: boolean,
  isLoading: boolean,
): ViewerTeardown {
  const navigation = useNavigation();
  const [pending, setPending] = useState<{ action: () => void } | null>(null);

  function runWhenIdle(action: () => void): void {
    if (isRequired) {
      setPending({ action });
    } else {
      action();
    }
  }

  usePreventRemove(isRequired, ({ data }) =>
    runWhenIdle(() => navigation.dispatch(data.action)),
  );

  useEffect(() => {
    if (!pending) {
      return;
    }
    const timer = setTimeout(
      () => {
        setPending(null);
        pending.action();
      },
      isLoading ? LOAD_TIMEOUT_MS : RENDER_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [pending, isLoading]);

  return { isTearingDown: pending !== null, runWhenIdle };
}
