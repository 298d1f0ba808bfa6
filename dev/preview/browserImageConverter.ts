import { scaleToPixels } from '@/engine/geometry/shapes';
import type { FileSystem } from '@/services/fileSystem';
import type { ImageConverter } from '@/services/imageConverter';
import { AppError } from '@/utils/errors';

export function createBrowserImageConverter(
  fileSystem: FileSystem,
): ImageConverter {
  async function decodeFile(path: string): Promise<ImageBitmap> {
    const content = await fileSystem.readFile(path);
    try {
      return await createImageBitmap(new Blob([content.slice()]));
    } catch (cause) {
      throw new AppError('damaged-file', `Cannot decode ${path}`, { cause });
    }
  }

  return {
    async convertImage({ inputPath, outputPath, maxDimension, format }) {
      const bitmap = await decodeFile(inputPath);
      const size = scaleToPixels(
        bitmap,
        Math.min(1, maxDimension / Math.max(bitmap.width, bitmap.height)),
      );
      const canvas = new OffscreenCanvas(size.width, size.height);
      canvas
        .getContext('2d', { willReadFrequently: true })
        ?.drawImage(bitmap, 0, 0, size.width, size.height);
      bitmap.close();
      const blob = await canvas.convertToBlob({
        type: `image/${format}`,
        quality: 0.95,
      });
      await fileSystem.writeFile(
        outputPath,
        new Uint8Array(await blob.arrayBuffer()),
      );
      return size;
    },
  };
}
