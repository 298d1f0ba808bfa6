import sharp from 'sharp';
import type { FileSystem } from '@/services/fileSystem';
import type { ImageConverter } from '@/services/imageConverter';
import { AppError } from '@/utils/errors';

const ENCODER_OPTIONS = {
  jpeg: { quality: 95, optimiseCoding: false },
  png: { compressionLevel: 1 },
};

export function createSharpImageConverter(
  fileSystem: FileSystem,
): ImageConverter {
  return {
    async convertImage({ inputPath, outputPath, maxDimension, format }) {
      const input = await fileSystem.readFile(inputPath);
      let output;
      try {
        output = await sharp(input, { failOn: 'truncated' })
          .autoOrient()
          .resize(maxDimension, maxDimension, {
            fit: 'inside',
            withoutEnlargement: true,
          })
          .toFormat(format, ENCODER_OPTIONS[format])
          .toBuffer({ resolveWithObject: true });
      } catch (cause) {
        throw new AppError('damaged-file', `Cannot decode ${inputPath}`, {
          cause,
        });
      }
      await fileSystem.writeFile(outputPath, output.data);
      return { width: output.info.width, height: output.info.height };
    },
  };
}
