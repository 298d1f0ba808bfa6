import sharp from 'sharp';
import { consumeImage, decodeImage, encodePng } from '@/engine/render/images';
import type { SkiaApi } from '@/services';
import type { FileSystem } from '@/services/fileSystem';
import type { ImageConverter } from '@/services/imageConverter';
import { AppError } from '@/utils/errors';

const ENCODER_OPTIONS = {
  jpeg: { quality: 95, optimiseCoding: false },
  png: { compressionLevel: 1 },
};

/** Phones read BMP, and sharp does not. */
export function hasBmpSignature(bytes: Uint8Array): boolean {
  return String.fromCharCode(bytes[0], bytes[1]) === 'BM';
}

export function createSharpImageConverter(
  skia: SkiaApi,
  fileSystem: FileSystem,
): ImageConverter {
  return {
    async convertImage({ inputPath, outputPath, maxDimension, format }) {
      const bytes = await fileSystem.readFile(inputPath);
      let output;
      try {
        const input = hasBmpSignature(bytes)
          ? consumeImage(decodeImage(skia, bytes), encodePng)
          : bytes;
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
