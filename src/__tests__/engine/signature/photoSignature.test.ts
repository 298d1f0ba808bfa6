import sharp from 'sharp';
import { importPhotoSignature } from '@/engine/signature/photoSignature';
import { createPickedFile } from '@dev/shared/pickedFile';
import { createTestEngineContext } from '@test/engineContext';
import { createPhonePhoto } from '@test/fixtures/phonePhoto';
import {
  createSignaturePhoto,
  SCENE_LAYERS,
  SIGNATURE_SIZE,
} from '@test/fixtures/signaturePhoto';
import { measureInk } from '@test/measureInk';

const { dimLight, lightWoodDesk, ruledLines, shadow, specks } = SCENE_LAYERS;
const WARM_LIGHT = [1, 0.85, 0.55];

let context;

beforeEach(async () => {
  context = await createTestEngineContext();
});

function importBytes(bytes) {
  return importPhotoSignature(
    context,
    createPickedFile(context.fileSystem, 'IMG_1.jpg', bytes),
  );
}

async function importScene(options) {
  return importBytes(await createSignaturePhoto(options));
}

function expectSignatureSize({ pixelSize }) {
  expect(Math.abs(pixelSize.width - SIGNATURE_SIZE.width)).toBeLessThan(12);
  expect(Math.abs(pixelSize.height - SIGNATURE_SIZE.height)).toBeLessThan(12);
}

test.each(Object.entries(SCENE_LAYERS))(
  'trims to the signature despite %s',
  async (_name, layer) => {
    expectSignatureSize(await importScene({ layers: [layer] }));
  },
);

test('trims to the signature when the difficulties combine', async () => {
  const layers = [ruledLines, lightWoodDesk, specks, shadow, dimLight];

  expectSignatureSize(await importScene({ layers }));
});

test('trims to the signature in a dark photo with sensor noise', async () => {
  const { bytes } = await createPhonePhoto({
    seed: 1,
    content: 'blank',
    height: 1415,
  });
  const noise = await sharp(bytes)
    .resize(1000, 750)
    .linear(1.5, -230)
    .toBuffer();
  const photo = await sharp(await createSignaturePhoto())
    .composite([{ input: noise, blend: 'multiply' }])
    .toBuffer();

  expectSignatureSize(await importBytes(photo));
});

test('keeps strokes that touch the border of a tightly cropped photo', async () => {
  expectSignatureSize(
    await importScene({ viewBox: [299, 309, 402, 122], width: 402 }),
  );
});

test('accepts a PNG that is already transparent', async () => {
  const { bytes } = await importScene({});

  expectSignatureSize(await importBytes(bytes));
});

test('makes as much paper transparent in poor light as in good light', async () => {
  const good = await measureInk((await importScene({})).bytes);

  const poor = await measureInk(
    (await importScene({ layers: [shadow, dimLight] })).bytes,
  );

  expect(poor.coverage).toBeLessThan(0.12);
  expect(poor.coverage / good.coverage).toBeGreaterThan(0.8);
});

test.each([
  ['blue', [28, 47, 143]],
  ['red', [170, 25, 30]],
  ['black', [25, 25, 25]],
])(
  'keeps the colour of %s ink under a dim, warm lamp',
  async (_name, expected) => {
    const png = await importScene({
      inkColor: `rgb(${expected})`,
      layers: [dimLight],
      lightColor: WARM_LIGHT,
    });

    const { color } = await measureInk(png.bytes);
    const errors = color.map((value, channel) =>
      Math.abs(value - expected[channel]),
    );
    expect(Math.max(...errors)).toBeLessThan(40);
  },
);

test('finds no signature on paper that has only specks and a shadow', async () => {
  await expect(
    importScene({ inkColor: 'none', layers: [specks, shadow] }),
  ).rejects.toMatchObject({ code: 'signature-not-found' });
});

test('leaves no copy of the photo', async () => {
  await importScene({});

  expect(context.fileSystem.files.size).toBe(0);
});
