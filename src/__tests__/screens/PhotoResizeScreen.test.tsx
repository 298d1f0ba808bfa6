import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import sharp from 'sharp';
import { pressButton } from '@test/app';
import { decodeBitmap, getColorName, getQuadrantColors } from '@test/bitmap';
import {
  chooseOption,
  choosePreset,
  shareExport,
  typeLimit,
} from '@test/export';
import { createQuadrantImage, createSolidImage } from '@test/fixtures/images';
import {
  launchPhotoResize,
  pickPhoto,
  typeDimensions,
} from '@test/photoResize';
import { createTestServices } from '@test/testServices';

let services;

beforeEach(async () => {
  services = await createTestServices();
  const photo = createQuadrantImage({ width: 100, height: 200 });
  await launchPhotoResize(services, await photo.jpeg().toBuffer());
});

async function resizeAndShare() {
  await pressButton('Resize');
  const [file] = await shareExport(services);
  return { ...file, bitmap: await decodeBitmap(file.bytes) };
}

test.each(['99', '4001', '', '35.5', '2 inches'])(
  'a width of "%s" gets a message with the range',
  width => {
    typeDimensions(width, '600');

    expect(
      screen.getByText('Enter a whole number from 100 to 4000.'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Resize' })).toBeDisabled();
  },
);

test('reads dimensions with a unit, a separator or local digits', async () => {
  typeDimensions(' 1,200 px', '٣٠٠');

  const { bitmap } = await resizeAndShare();

  expect([bitmap.width, bitmap.height]).toEqual([1200, 300]);
});

test('a preset sets the pixels, density, minimum size and file name', async () => {
  await choosePreset('Railway');

  const { name, bytes } = await resizeAndShare();

  expect(name).toBe('Signature.jpg');
  expect(await sharp(bytes).metadata()).toMatchObject({
    width: 280,
    height: 120,
    density: 200,
    size: 30_720,
  });
});

test("shows the file's size and a pass badge against a limit in KB", async () => {
  typeLimit('10');

  const { bytes } = await resizeAndShare();

  expect(bytes.length).toBeLessThanOrEqual(10_000);
  expect(
    screen.getByText(`${bytes.length.toLocaleString('en')} bytes`),
  ).toBeOnTheScreen();
  expect(screen.getByText('Fits the limit')).toBeOnTheScreen();
});

test('offers the smallest file when the limit cannot be reached', async () => {
  typeLimit('1');

  await resizeAndShare();

  expect(screen.getByText(/^Can't reach 1 KB; smallest is/)).toBeOnTheScreen();
  expect(screen.getByText('Over the limit')).toBeOnTheScreen();
});

test('dragging the frame changes the crop', async () => {
  // One point is then one pixel of the photo.
  fireEvent(screen.getByTestId('crop-viewport'), 'layout', {
    nativeEvent: { layout: { width: 248, height: 248 } },
  });

  await act(async () =>
    fireGestureHandler(getByGestureTestId('move-crop-frame'), [
      { translationX: 0, translationY: 0 },
      { translationX: 0, translationY: -50 },
    ]),
  );

  const { bitmap } = await resizeAndShare();
  expect(getQuadrantColors(bitmap)).toEqual(['red', 'green', 'green', 'red']);
});

test('a button moves the frame and updates its position for screen readers', async () => {
  await pressButton('Move down');

  expect(screen.getByLabelText('Crop frame')).toHaveAccessibilityValue({
    text: '0% to 100% from the left, 27% to 77% from the top',
  });
});

test('the background colour fills the margin around the whole photo', async () => {
  await pressButton('Whole photo');
  await chooseOption('Black');

  const { bitmap } = await resizeAndShare();

  expect([0.1, 0.4, 0.6, 0.9].map(x => getColorName(bitmap, x, 0.01))).toEqual([
    'black',
    'red',
    'green',
    'black',
  ]);
});

test('changed options need a new resize before Share', async () => {
  await resizeAndShare();

  await pressButton('Change options');
  typeDimensions('300', '600');

  expect(screen.queryByText('Share')).toBeNull();
  expect((await resizeAndShare()).bitmap.width).toBe(300);
});

test('a change during a resize discards its result', async () => {
  fireEvent.press(screen.getByText('Resize'));

  typeDimensions('300', '600');

  await screen.findByRole('button', { name: 'Resize', disabled: false });
  expect(screen.queryByText('Share')).toBeNull();
});

test('keeps only the current photo and result, both in the cache directory', async () => {
  await resizeAndShare();
  await pressButton('Change options');
  await pickPhoto(
    services,
    'Change photo',
    await createSolidImage('cyan').png().toBuffer(),
  );

  const { bitmap } = await resizeAndShare();

  expect(getColorName(bitmap, 0.3, 0.3)).toBe('cyan');
  expect([...services.fileSystem.files.keys()]).toEqual([
    expect.stringMatching(/^\/cache\/.*\.png$/),
    expect.stringMatching(/^\/cache\/.*\/photo\.jpg$/),
  ]);
});

test('a damaged photo gets a message and leaves the current one', async () => {
  await pickPhoto(services, 'Change photo', Buffer.from('not an image'));

  expect(
    await screen.findByText("This file can't be opened"),
  ).toBeOnTheScreen();
  expect(getColorName((await resizeAndShare()).bitmap, 0.3, 0.3)).toBe('red');
});

test.each([
  ['Share', 'shareFiles'],
  ['Save to Files', 'saveToFiles'],
  ['Save to Photos', 'saveToPhotos'],
])('a double tap on %s calls %s once', async (buttonName, methodName) => {
  services.fileOutput[methodName].mockReturnValue(new Promise(() => {}));
  await pressButton('Resize');

  await pressButton(buttonName);
  await pressButton(buttonName);

  expect(services.fileOutput[methodName]).toHaveBeenCalledTimes(1);
});

test('a resize writes no file after its screen has unmounted', async () => {
  const writeFile = jest.spyOn(services.fileSystem, 'writeFile');
  jest.useFakeTimers();

  fireEvent.press(screen.getByRole('button', { name: 'Resize' }));
  screen.unmount();
  await jest.runAllTimersAsync();
  jest.useRealTimers();

  expect(writeFile).not.toHaveBeenCalled();
});
