import { PageEncoder } from '@/engine/export/PageEncoder';
import { RenderCache } from '@/engine/export/RenderCache';
import { createProject } from '@/engine/project/createProject';
import { createTestEngineContext } from '@test/engineContext';
import { createSolidImage, importTestImage } from '@test/fixtures/images';
import { createPhonePhoto } from '@test/fixtures/phonePhoto';

async function computeEstimateError(imageBytes) {
  const context = await createTestEngineContext();
  const page = await importTestImage(context, imageBytes);
  const project = createProject({ name: 'Sample' });
  const encoder = new PageEncoder(
    context,
    project,
    'original',
    new RenderCache(context, '/cache', 0),
  );
  const settings = { dpi: 100, quality: 55 };

  const estimates = await encoder.estimateJpegBytes(page, settings.dpi);
  const { bytes } = await encoder.encodeJpeg(page, settings);
  encoder.closePage();
  return Math.abs(estimates.get(settings.quality) / bytes.length - 1);
}

test.each(['text', 'blank', 'photograph'])(
  'estimates the JPEG size of a %s page within 7 percent',
  async content => {
    const { bytes } = await createPhonePhoto({ seed: 2, content, height: 800 });

    expect(await computeEstimateError(bytes)).toBeLessThan(0.07);
  },
);

test.each([
  { width: 1, height: 400 },
  { width: 400, height: 1 },
])(
  'roughly estimates a $width by $height page, thinner than a tile',
  async size => {
    const png = await createSolidImage('white', size).png().toBuffer();

    expect(await computeEstimateError(png)).toBeLessThan(1);
  },
);
