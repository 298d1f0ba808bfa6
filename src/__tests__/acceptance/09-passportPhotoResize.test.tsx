import { screen } from '@testing-library/react-native';
import sharp from 'sharp';
import { pressButton } from '@test/app';
import { choosePreset } from '@test/export';
import { createQuadrantImage } from '@test/fixtures/images';
import { launchPhotoResize, typeDimensions } from '@test/photoResize';
import { createTestServices } from '@test/testServices';

test('acceptance 9, passport photo resize: the saved JPG is exactly 600x600', async () => {
  const services = await createTestServices();
  const photo = createQuadrantImage({ width: 900, height: 1200 });
  await launchPhotoResize(services, await photo.jpeg().toBuffer());
  // The fields start at 600, so other values show that the preset sets them.
  typeDimensions('200', '300');

  await choosePreset('DS-160');
  await pressButton('Resize');
  await pressButton('Save to Photos');
  await screen.findByText('Saved to Photos');

  const [[path]] = services.fileOutput.saveToPhotos.mock.lastCall;
  const jpeg = await services.fileSystem.readFile(path);
  expect(await sharp(jpeg).metadata()).toMatchObject({
    format: 'jpeg',
    width: 600,
    height: 600,
  });
});
