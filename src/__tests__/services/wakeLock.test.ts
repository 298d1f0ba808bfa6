import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { wakeLock } from '@/services/device/wakeLock';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

test.each([
  ['acquireLock', activateKeepAwakeAsync],
  ['releaseLock', deactivateKeepAwake],
] as const)(
  '%s logs a native failure and resolves',
  async (method, nativeCall) => {
    const error = new Error('The current activity is no longer available');
    const logWarning = jest.spyOn(console, 'warn').mockImplementation();
    jest.mocked(nativeCall).mockRejectedValueOnce(error);

    await wakeLock[method]();

    expect(logWarning).toHaveBeenCalledWith(error);
    logWarning.mockRestore();
  },
);
