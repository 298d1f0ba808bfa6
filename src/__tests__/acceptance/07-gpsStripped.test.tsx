import sharp from 'sharp';
import { createPickedFile } from '@dev/shared/pickedFile';
import { launchApp, pressButton } from '@test/app';
import {
  buildExport,
  chooseOption,
  openExport,
  shareExport,
} from '@test/export';
import { createQuadrantImage } from '@test/fixtures/images';
import { createTestServices } from '@test/testServices';

const MAP_DATUM = 'WGS-84';

test.each(['PDF', 'JPG'])(
  'acceptance 7, GPS stripped: a %s export has no location metadata',
  async format => {
    const services = await createTestServices();
    const photo = await createQuadrantImage()
      .withExif({
        IFD3: {
          GPSLatitudeRef: 'N',
          GPSLatitude: '51/1 30/1 3230/100',
          GPSMapDatum: MAP_DATUM,
        },
      })
      .jpeg()
      .toBuffer();
    expect((await sharp(photo).metadata()).exif.includes(MAP_DATUM)).toBe(true);
    services.photoPicker.pickPhotos.mockResolvedValue([
      createPickedFile(services.fileSystem, 'photo.jpg', photo),
    ]);
    await launchApp(services);
    await pressButton('Import photos');

    await openExport();
    await chooseOption(format);
    await buildExport();

    const [{ name, bytes }] = await shareExport(services);
    expect(name.toUpperCase()).toContain(`.${format}`);
    for (const marker of ['Exif\0\0', 'ns.adobe.com/xap', MAP_DATUM]) {
      expect(Buffer.from(bytes).includes(marker)).toBe(false);
    }
  },
);
