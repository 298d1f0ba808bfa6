import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { WakeLock } from '../wakeLock';

// Android rejects both calls while the app has no activity. That must not fail the work.
export const wakeLock: WakeLock = {
  acquireLock: () => activateKeepAwakeAsync().catch(console.warn),
  releaseLock: () => deactivateKeepAwake().catch(console.warn),
};
