import { trigger } from 'react-native-haptic-feedback';
import { haptics } from '@/services/device/haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

test.each([
  ['selection', 'selection'],
  ['impact', 'impactMedium'],
  ['success', 'notificationSuccess'],
  ['warning', 'notificationWarning'],
] as const)('the %s effect plays %s', (effect, feedbackType) => {
  haptics.playEffect(effect);

  expect(trigger).toHaveBeenLastCalledWith(feedbackType);
});
