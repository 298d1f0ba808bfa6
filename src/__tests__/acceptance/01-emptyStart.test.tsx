import { screen } from '@testing-library/react-native';
import { launchApp } from '@test/app';
import { createTestServices } from '@test/testServices';

test('acceptance 1, empty start: offers Scan and Import with no account prompt', async () => {
  await launchApp(await createTestServices());

  expect(screen.getByText('No documents yet')).toBeOnTheScreen();
  for (const name of ['Scan', 'Import photos', 'Import PDF']) {
    expect(screen.getByRole('button', { name })).toBeEnabled();
  }
  expect(screen.queryByText(/account|sign in|log in/i)).toBeNull();
});
