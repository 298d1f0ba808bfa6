import {
  act,
  fireEvent,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { computeBounds } from '@/engine/geometry/shapes';
import { i18n } from '@/i18n';
import {
  launchEditor,
  loadStoredProjects,
  pressButton,
  storeColorProject,
} from '@test/app';
import { computeRectError } from '@test/darkBounds';
import { chooseOption } from '@test/export';
import {
  dragOnPage,
  fireGesture,
  getViewportPoint,
  openPageTool,
  performAction,
  selectTool,
} from '@test/pageTool';
import { createTestServices } from '@test/testServices';

const FROM = { x: 0.1, y: 0.2 };
const TO = { x: 0.4, y: 0.3 };
const DRAWN_RECT = { ...FROM, w: 0.3, h: 0.1 };

let services;

beforeEach(async () => {
  services = await createTestServices();
  await launchEditor(services, await storeColorProject(services, ['white']));
  await openPageTool();
});

async function loadStoredPage() {
  return (await loadStoredProjects(services))[0].pages[0];
}

async function expectRedaction(expected) {
  const { redactions } = await loadStoredPage();
  expect(redactions).toHaveLength(1);
  expect(
    computeRectError(computeBounds(redactions[0].quad), expected),
  ).toBeCloseTo(0, 5);
}

async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

describe('Redact', () => {
  beforeEach(() => selectTool('Redact'));

  test('a box drawn while zoomed covers the magnified content', async () => {
    const { x, y } = getViewportPoint({ x: 0.5, y: 0.5 });
    await fireGesture(
      'page-pinch',
      [1, 1, 2].map(scale => ({ scale, focalX: x, focalY: y })),
    );
    await dragOnPage(FROM, TO);

    await expectRedaction({ x: 0.3, y: 0.35, w: 0.15, h: 0.05 });
  });

  test.each([
    ['with two fingers', { numberOfPointers: 2 }],
    ['that the system cancels', { endState: State.CANCELLED }],
  ])('a drag %s draws no box', async (_title, options) => {
    await dragOnPage(FROM, TO, options);

    expect((await loadStoredPage()).redactions).toEqual([]);
  });

  test('a box drawn before a rotation can be tapped and deleted', async () => {
    await dragOnPage(FROM, TO);
    selectTool('Rotate');
    await pressButton('Rotate 90°');
    selectTool('Redact');

    await fireGesture('page-tap', [
      { state: State.ACTIVE, ...getViewportPoint({ x: 0.75, y: 0.25 }) },
    ]);
    await pressButton('Delete');

    expect((await loadStoredPage()).redactions).toEqual([]);
  });

  test('drawing and moving a box does not render the page again', async () => {
    const readFile = jest.spyOn(services.fileSystem, 'readFile');

    await dragOnPage(FROM, TO);
    await dragOnPage({ x: 0.25, y: 0.25 }, { x: 0.5, y: 0.5 });

    expect(screen.getByTestId('page-viewport')).not.toBeBusy();
    expect(readFile).not.toHaveBeenCalled();
  });

  test('a screen reader adds, moves and resizes a box', async () => {
    await pressButton('Add box');
    performAction('Black box 1', 'moveDown');
    performAction('Black box 1', 'increaseWidth');

    await expectRedaction({ x: 0.34, y: 0.5, w: 0.4, h: 0.04 });
  });

  test('a right-to-left layout mirrors neither the page nor a box', async () => {
    await act(() => i18n.changeLanguage('ar'));

    await dragOnPage(FROM, TO);

    expect(screen.getByTestId('localized-layout')).toHaveStyle({
      direction: 'rtl',
    });
    expect(screen.getByTestId('page-canvas')).toHaveStyle({
      direction: 'ltr',
    });
    await expectRedaction(DRAWN_RECT);
  });
});

describe('Add', () => {
  beforeEach(() => selectTool('Add'));

  test('Edit replaces the text of the selected annotation', async () => {
    await pressButton('Text');
    await typeText('Name or other text', 'Copy');
    await pressButton('Save');
    await pressButton('Edit');
    await typeText('Name or other text', ' نسخة طبق الأصل\n');
    await pressButton('Save');
    await screen.findByRole('button', { name: 'نسخة طبق الأصل' });

    expect((await loadStoredPage()).annotations).toMatchObject([
      { kind: 'text', text: 'نسخة طبق الأصل' },
    ]);
  });

  test.each([
    ['blank', '  ', 'Enter some text.'],
    ['overlong', 'x'.repeat(501), /Character limit: 500/],
  ])(
    '%s text gets an error and stays in its field',
    async (_title, text, error) => {
      await pressButton('Text');
      await typeText('Name or other text', text);
      await pressButton('Save');

      expect(await screen.findByText(error)).toBeOnTheScreen();
      expect(screen.getByLabelText('Name or other text').props.value).toBe(
        text,
      );
    },
  );

  test('Cancel asks before it discards typed text', async () => {
    await pressButton('Text');
    await userEvent.type(screen.getByLabelText('Name or other text'), 'Copy');
    await pressButton('Cancel');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name or other text')).toHaveDisplayValue(
      'Copy',
    );
  });

  test("a date defaults to today in the region's format", async () => {
    await pressButton('Date');
    await pressButton('Save');
    await pressButton('Done');

    expect((await loadStoredPage()).annotations).toMatchObject([
      { text: new Date().toLocaleDateString('en-GB') },
    ]);
  });

  test('a date and its format can be changed', async () => {
    await pressButton('Date');
    await pressButton('Save');
    await pressButton('Edit');
    await typeText('Day', '9');
    await typeText('Month', '3');
    await typeText('Year', '1999');
    await chooseOption(/9 Mar 1999/);
    await pressButton('Save');
    await screen.findByRole('button', { name: '9 Mar 1999' });

    expect((await loadStoredPage()).annotations).toMatchObject([
      { isoDate: '1999-03-09', dateFormat: 'd MMM yyyy' },
    ]);
  });

  test('a date that does not exist cannot be saved', async () => {
    await pressButton('Date');
    await typeText('Day', '32');

    expect(screen.getByText('Check the day and the month.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('Undo restores a deleted annotation', async () => {
    await pressButton('Check mark');
    await pressButton('Delete');
    await pressButton('Undo');

    expect((await loadStoredPage()).annotations).toMatchObject([
      { kind: 'check' },
    ]);
  });
});
