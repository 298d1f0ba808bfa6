import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {
  launchEditor,
  loadStoredProjects,
  pressButton,
  storeProject,
} from '@test/app';
import {
  createSheetPhoto,
  loadStoredPages,
  matchCorners,
  SHEET_CORNERS,
} from '@test/capture';
import { createSolidImage, importTestImage } from '@test/fixtures/images';
import { createTestServices } from '@test/testServices';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

/** Opens the editor from the Page tool, with an upright photo shown at 300x400 points. */
async function openCorners({ bytes, suggestion = null, ...edits } = {}) {
  const page = await importTestImage(
    services,
    bytes ?? (await createSheetPhoto()),
  );
  const project = await storeProject(services, {
    pages: [{ ...page, ...edits }],
    suggestedCorners: { [page.id]: suggestion },
  });
  await launchEditor(services, project);
  await pressButton('Page 1');
  fireEvent.press(await screen.findByRole('tab', { name: 'Crop' }));
  await pressButton('Adjust corners');
  fireEvent(await screen.findByTestId('corner-canvas'), 'layout', {
    nativeEvent: { layout: { width: 348, height: 448 } },
  });
  return project;
}

async function dragCorner(index, translationX, translationY) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId(`corner-${index}`), [
      { translationX: 0, translationY: 0 },
      { translationX, translationY },
    ]),
  );
}

async function saveCorners() {
  await pressButton('Done');
  const [page] = await loadStoredPages(services);
  return page.corners;
}

test('a drag moves one corner', async () => {
  await openCorners({ corners: SHEET_CORNERS });

  await dragCorner(0, -30, 40);

  expect(await saveCorners()).toEqual(
    matchCorners([{ x: 0.15, y: 0.25 }, ...SHEET_CORNERS.slice(1)]),
  );
});

test('a corner stays inside the photo', async () => {
  await openCorners({ corners: SHEET_CORNERS });

  await dragCorner(0, -500, -500);

  expect(await saveCorners()).toEqual(
    matchCorners([{ x: 0, y: 0 }, ...SHEET_CORNERS.slice(1)]),
  );
});

test.each([
  ['concave', 110, 200],
  ['crossed', 220, 150],
  ['collapsed', 160, 15],
])('refuses a %s shape', async (_shape, translationX, translationY) => {
  await openCorners({ corners: SHEET_CORNERS });

  await dragCorner(0, translationX, translationY);

  await screen.findByText(/That shape can't be flattened/);
  expect(await saveCorners()).toEqual(SHEET_CORNERS);
});

test('screen reader actions follow the displayed directions of a rotated page', async () => {
  await openCorners({ corners: SHEET_CORNERS, rotation: 90 });

  fireEvent(screen.getByLabelText('Top right corner'), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveDown' },
  });

  expect(await saveCorners()).toEqual(
    matchCorners([{ x: 0.27, y: 0.15 }, ...SHEET_CORNERS.slice(1)]),
  );
});

test('a handle reports its position to screen readers', async () => {
  await openCorners({ corners: SHEET_CORNERS });

  expect(screen.getByLabelText('Top left corner')).toHaveAccessibilityValue({
    text: '25% from the left, 15% from the top',
  });
});

test('Detect moves the corners onto the sheet', async () => {
  await openCorners();

  await pressButton('Detect');
  await screen.findByText(/Drag a corner if/);

  expect(await saveCorners()).toEqual(matchCorners(SHEET_CORNERS));
});

test('Detect keeps the corners when it finds no edges', async () => {
  const bytes = await createSolidImage('red').jpeg().toBuffer();
  await openCorners({ bytes, corners: SHEET_CORNERS });

  await pressButton('Detect');
  await screen.findByText(/No page edges were found/);

  expect(await saveCorners()).toEqual(SHEET_CORNERS);
});

test('Whole photo removes the corners', async () => {
  await openCorners({ corners: SHEET_CORNERS });

  await pressButton('Whole photo');

  expect(await saveCorners()).toBeNull();
});

test('starts from the suggested corners of a whole photo', async () => {
  await openCorners({ suggestion: SHEET_CORNERS });

  expect(await saveCorners()).toEqual(SHEET_CORNERS);
});

test('Done without a change leaves the project unchanged', async () => {
  const project = await openCorners({ corners: SHEET_CORNERS });

  await pressButton('Done');

  expect(await loadStoredProjects(services)).toEqual([project]);
});

test('Back discards a change after a confirmation', async () => {
  const project = await openCorners({ corners: SHEET_CORNERS });
  await pressButton('Whole photo');

  await pressButton('Back');
  await pressButton('Discard');

  await screen.findByRole('button', { name: 'Adjust corners' });
  expect(await loadStoredProjects(services)).toEqual([project]);
});
