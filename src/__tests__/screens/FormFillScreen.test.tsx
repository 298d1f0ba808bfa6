import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { changeAppState, loadStoredProjects, pressButton } from '@test/app';
import { chooseOption } from '@test/export';
import {
  createFormDocument,
  createTextDocument,
  createTextPdf,
} from '@test/fixtures/pdfs';
import { launchAndImportPdfs } from '@test/importPdfs';

let document;
let services;

beforeEach(async () => {
  document = await createFormDocument();
});

async function openForm() {
  services = await launchAndImportPdfs({ 'form.pdf': await document.save() });
  await pressButton('Fill form');
  await screen.findByText('Your answers are saved as you go.');
}

function typeAnswer(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

async function expectStoredValues(expectedValues) {
  await waitFor(async () => {
    const [{ formValues }] = await loadStoredProjects(services);
    expect(
      Object.fromEntries(
        formValues.map(({ fieldName, value }) => [fieldName, value]),
      ),
    ).toEqual(expectedValues);
  });
}

test('is not offered for a PDF without fields', async () => {
  await launchAndImportPdfs({ 'letter.pdf': await createTextPdf(['Letter']) });

  await screen.findByRole('button', { name: 'Page 1' });

  expect(screen.queryByRole('button', { name: 'Fill form' })).toBeNull();
});

test('shows the values that the form came with', async () => {
  document.getForm().getTextField('fullName').setText('Amara Obi');
  document.getForm().getCheckBox('consent').check();

  await openForm();

  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Amara Obi');
  expect(screen.getByRole('checkbox', { name: 'Consent' })).toBeChecked();
});

test('saves each kind of answer while the screen is open', async () => {
  await openForm();

  typeAnswer('Full name', 'Nguyễn');
  fireEvent.press(screen.getByRole('checkbox', { name: 'Consent' }));
  await chooseOption('Phone');
  await pressButton('Choose from the list');
  await chooseOption('Kenya');

  await expectStoredValues({
    fullName: 'Nguyễn',
    consent: true,
    contact: 'Phone',
    country: 'Kenya',
  });
});

test.each(['Done', 'Back'])(
  '%s keeps text that was just typed',
  async buttonName => {
    await openForm();
    const button = screen.getByRole('button', { name: buttonName });

    typeAnswer('Full name', 'Ọlá');
    fireEvent.press(button);

    await expectStoredValues({ fullName: 'Ọlá' });
  },
);

test('leaving the app saves text that was just typed', async () => {
  await openForm();
  const setItem = jest.spyOn(services.keyValueStore, 'setItem');

  typeAnswer('Full name', 'Ọlá');
  await changeAppState('background');

  expect(setItem).toHaveBeenCalledWith(
    expect.any(String),
    expect.stringContaining('Ọlá'),
  );
});

test('selects several options of a list box', async () => {
  const list = document.getForm().createOptionList('languages');
  list.addOptions(['Arabic', 'French', 'Swahili']);
  list.enableMultiselect();
  list.select('French');
  list.addToPage(document.getPage(0));
  await openForm();

  await pressButton('French');
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Swahili' }));

  await expectStoredValues({ languages: 'French\nSwahili' });
});

test('shows a field on its page', async () => {
  await openForm();

  fireEvent.press(screen.getAllByLabelText('Show on the page')[0]);

  expect(await screen.findByTestId('field-excerpt')).toBeOnTheScreen();
});

describe('text over the maximum length', () => {
  beforeEach(async () => {
    await openForm();
    typeAnswer('Postcode', 'K1A 0B1');
  });

  test('stays whole beside its error', () => {
    expect(screen.getByLabelText('Postcode')).toHaveDisplayValue('K1A 0B1');
    expect(
      screen.getByText('Too long. This field holds 6 characters.'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
  });

  test('is announced to a screen reader', () => {
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Too long. This field holds 6 characters.',
    );
  });

  test('makes the swipe-back gesture ask before discarding it', async () => {
    fireEvent(screen.getByLabelText('Postcode'), 'nativeDismissCancelled', {
      nativeEvent: { dismissCount: 1 },
    });

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('the question closes the keyboard, which would cover its buttons', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await pressButton('Back');

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  test('is the only answer that Back discards, after a question', async () => {
    typeAnswer('Full name', 'Ada');

    await pressButton('Back');
    await pressButton('Discard');

    await expectStoredValues({ fullName: 'Ada' });
  });
});

test('mounts only the first inputs of a form with 200 fields', async () => {
  document = await createTextDocument(['Long form'], {
    width: 300,
    height: 2000,
  });
  for (let index = 0; index < 200; index++) {
    const field = document.getForm().createTextField(`line${index}`);
    field.addToPage(document.getPage(0), { y: index * 10, height: 8 });
  }

  await openForm();

  expect(screen.getAllByLabelText(/^Line/).length).toBeLessThan(30);
});
