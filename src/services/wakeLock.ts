/** Keeps the screen on during long work. */
export interface WakeLock {
  acquireLock(): Promise<void>;
  releaseLock(): Promise<void>;
}
