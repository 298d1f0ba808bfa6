import { screen } from '@testing-library/react-native';
import { createEncryptedPdf } from '@test/fixtures/pdfs';
import { launchAndImportPdfs, submitPassword } from '@test/importPdfs';

test('acceptance 8, password-protected PDF: says "Incorrect password", then loads the pages', async () => {
  await launchAndImportPdfs({
    'statement.pdf': await createEncryptedPdf(['One', 'Two'], 'correct'),
  });

  await submitPassword('wrong');
  expect(await screen.findByText('Incorrect password')).toBeOnTheScreen();
  await submitPassword('correct');

  expect(
    await screen.findAllByRole('button', { name: /^Page \d$/ }),
  ).toHaveLength(2);
});
