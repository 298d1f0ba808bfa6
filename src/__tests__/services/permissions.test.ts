import { Platform } from 'react-native';
import { check, request } from 'react-native-permissions';
import { permissions } from '@/services/device/permissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

beforeEach(() => {
  jest.clearAllMocks();
});

test.each([
  ['granted', 'granted'],
  ['denied', 'denied'],
  ['blocked', 'denied'],
  ['unavailable', 'unavailable'],
] as const)('camera status %s is %s', async (status, expected) => {
  jest.mocked(check).mockResolvedValue(status);
  jest.mocked(request).mockResolvedValue(status);

  expect(await permissions.checkCamera()).toBe(expected);
  expect(await permissions.requestCamera()).toBe(expected);
});

test("requests this platform's camera permission", async () => {
  await permissions.requestCamera();

  expect(request).toHaveBeenCalledWith(`${Platform.OS}.permission.CAMERA`);
});

test('reading a permission never prompts', async () => {
  await permissions.checkCamera();
  await permissions.hasLimitedPhotoAccess();

  expect(request).not.toHaveBeenCalled();
});

test('photo access can be limited on iOS only', async () => {
  jest.mocked(check).mockResolvedValue('limited');

  expect(await permissions.hasLimitedPhotoAccess()).toBe(Platform.OS === 'ios');
});

test('photo access that was never requested is not limited', async () => {
  jest.mocked(check).mockResolvedValue('denied');

  expect(await permissions.hasLimitedPhotoAccess()).toBe(false);
});
