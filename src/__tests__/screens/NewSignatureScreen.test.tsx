import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { resolveDataPath } from '@/storage/paths';
import { launchApp, pressButton } from '@test/app';
import { chooseOption } from '@test/export';
import { createSignaturePhoto } from '@test/fixtures/signaturePhoto';
import { measureInk } from '@test/measureInk';
import { pickPhoto } from '@test/photoResize';
import {
  loadStoredSignatures,
  openSignatures,
  typeSignature,
} from '@test/signatures';
import { createTestServices } from '@test/testServices';

let services;

beforeEach(async () => {
  services = await createTestServices();
  await launchApp(services);
  await openSignatures();
  await pressButton('New signature');
  fireEvent(await screen.findByLabelText('Signature pad'), 'layout', {
    nativeEvent: { layout: { width: 240, height: 160 } },
  });
});

async function drawHorizontalLine(startX, endX, y = 50) {
  await act(async () => {
    // The gesture detector applies the latest callbacks asynchronously.
    await new Promise(setImmediate);
    fireGestureHandler(getByGestureTestId('signature-stroke'), [
      { x: startX, y },
      { x: endX, y },
    ]);
  });
}

async function saveSignature() {
  const { fileSystem } = services;
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Delete signature' });
  const [signature] = await loadStoredSignatures(services);
  const png = await fileSystem.readFile(
    resolveDataPath(fileSystem, signature.pngPath),
  );
  return { ...signature, ...(await measureInk(png)) };
}

test('saves a drawn signature as a trimmed PNG', async () => {
  await drawHorizontalLine(20, 120);

  expect(await saveSignature()).toMatchObject({
    source: 'draw',
    pixelSize: { width: 413, height: 12 },
    isTrimmed: true,
  });
});

test("a stroke stops at the pad's edge", async () => {
  await drawHorizontalLine(140, 900);

  expect((await saveSignature()).pixelSize.width).toBe(413);
});

test('Undo removes only the last stroke', async () => {
  await drawHorizontalLine(20, 120);
  await drawHorizontalLine(0, 200, 140);

  await pressButton('Undo');

  expect((await saveSignature()).pixelSize).toEqual({ width: 413, height: 12 });
});

test('a cleared pad cannot be saved', async () => {
  await drawHorizontalLine(20, 120);

  await pressButton('Clear');

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('saves a typed signature in the chosen ink', async () => {
  await typeSignature('Jo');
  await chooseOption('Blue');

  expect(await saveSignature()).toMatchObject({
    source: 'type',
    color: [0x1a, 0x3a, 0x9c],
  });
});

test('a name of only spaces cannot be saved', async () => {
  await typeSignature('  ');

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('saves a photo signature and no copy of the photo', async () => {
  await chooseOption('Photo');
  await pickPhoto(services, 'Choose a photo', await createSignaturePhoto());

  expect(await saveSignature()).toMatchObject({
    source: 'photo',
    isTrimmed: true,
  });
  expect(services.fileSystem.files.size).toBe(1);
});

test('a photo of blank paper gets advice', async () => {
  await chooseOption('Photo');

  await pickPhoto(
    services,
    'Choose a photo',
    await createSignaturePhoto({ inkColor: 'none' }),
  );

  expect(await screen.findByText(/^No signature was found/)).toBeOnTheScreen();
});

test('Back asks before it discards a name typed on another tab', async () => {
  await typeSignature('Jo');
  await chooseOption('Draw');

  await pressButton('Back');
  await pressButton('Keep editing');

  await chooseOption('Type');
  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Jo');
});

test('a drawing survives a failed save', async () => {
  await drawHorizontalLine(20, 120);
  services.fileSystem.capacityBytes = 0;

  await pressButton('Save');
  await screen.findByText('Not enough storage');

  services.fileSystem.capacityBytes = 1_000_000_000;
  expect((await saveSignature()).pixelSize.width).toBe(413);
});
