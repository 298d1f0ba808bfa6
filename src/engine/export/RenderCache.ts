import type { SkImage } from '@shopify/react-native-skia';
import type { EngineServices } from '@/services';
import type { Size } from '@/types/geometry';
import type { Page } from '@/types/page';
import {
  createImageFromRgba,
  getImageSize,
  readRgbaPixels,
} from '../render/images';

/** Android empties app caches when less than 500 MB is free. */
const SYSTEM_RESERVE_BYTES = 600_000_000;
/** The encoded pages and the output take about this many times `maxBytes`. */
const EXPORT_RESERVE_FACTOR = 6;

/**
 * Keeps rendered pages in `directory` as raw pixels, 15 MB for A4 at 200 dpi.
 * Reading one back is far cheaper than decoding and drawing its source again.
 */
export class RenderCache {
  private readonly sizesByPath = new Map<string, Size>();

  constructor(
    private readonly services: EngineServices,
    private readonly directory: string,
    private readonly maxBytes: number,
  ) {}

  async hasCapacity(): Promise<boolean> {
    const freeBytes = await this.services.fileSystem.getFreeBytes();
    return (
      freeBytes >= SYSTEM_RESERVE_BYTES + EXPORT_RESERVE_FACTOR * this.maxBytes
    );
  }

  async storeImage(page: Page, dpi: number, image: SkImage): Promise<void> {
    const path = this.getPath(page, dpi);
    await this.services.fileSystem.writeFile(path, readRgbaPixels(image));
    this.sizesByPath.set(path, getImageSize(image));
  }

  hasImage(page: Page, dpi: number): boolean {
    return this.sizesByPath.has(this.getPath(page, dpi));
  }

  /** The caller disposes the image. */
  async loadImage(page: Page, dpi: number): Promise<SkImage | null> {
    const { skia, fileSystem } = this.services;
    const path = this.getPath(page, dpi);
    const size = this.sizesByPath.get(path);
    return size
      ? createImageFromRgba(skia, await fileSystem.readFile(path), size)
      : null;
  }

  private getPath(page: Page, dpi: number): string {
    return `${this.directory}/${page.id}-${dpi}.rgba`;
  }
}
