import { detectPageCorners } from '@/engine/scan/detectPageCorners';
import { measureCornerError } from '@test/detection';
import { createTestEngineContext } from '@test/engineContext';
import { importTestImage } from '@test/fixtures/images';
import {
  drawDesk,
  drawTextPage,
  encodeScene,
  projectSheet,
} from '@test/fixtures/scenes';

const sheet = projectSheet();

async function importDeskPhoto() {
  const context = await createTestEngineContext();
  const photo = await encodeScene(drawDesk(), drawTextPage(sheet));
  return { context, page: await importTestImage(context, photo) };
}

test('returns fractions of the source, whatever the rotation of the page', async () => {
  const { context, page } = await importDeskPhoto();

  const corners = await detectPageCorners(context, { ...page, rotation: 90 });

  expect(measureCornerError(corners, sheet)).toBeLessThan(0.005);
});

test('returns null for a PDF page', async () => {
  const { context, page } = await importDeskPhoto();

  expect(
    await detectPageCorners(context, { ...page, sourceType: 'pdf' }),
  ).toBeNull();
});
