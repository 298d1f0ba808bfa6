import { fireEvent, screen } from '@testing-library/react-native';
import { launchApp, pressButton } from '@test/app';
import { createTestServices } from '@test/testServices';

test('acceptance 11, Arabic layout: translates and mirrors the app without a restart', async () => {
  await launchApp(await createTestServices());
  fireEvent.press(screen.getByLabelText('Settings'));
  await pressButton(/^Language/);

  fireEvent.press(screen.getByRole('radio', { name: 'العربية' }));

  expect(
    await screen.findByRole('heading', { name: 'الإعدادات' }),
  ).toBeOnTheScreen();
  expect(screen.getByTestId('localized-layout')).toHaveStyle({
    direction: 'rtl',
  });
});

test.each([
  ['ur-PK', 'rtl'],
  ['fa-IR', 'rtl'],
  ['pa-IN', 'ltr'],
])('a phone set to %s starts with the direction %s', async (tag, direction) => {
  const services = await createTestServices();
  services.deviceLocale.getLanguageTags.mockReturnValue([tag]);

  await launchApp(services);

  expect(screen.getByTestId('localized-layout')).toHaveStyle({ direction });
});
