import { computeDistance } from '@/engine/geometry/shapes';
import { consumeImage, decodeImage } from '@/engine/render/images';
import { detectCorners } from '@/engine/scan/detectCorners';
import type { Quad } from '@/types/geometry';
import { loadSkia } from '@dev/job/nodeServices';
import { encodeScene } from './fixtures/scenes';

export async function detectInBytes(bytes: Uint8Array): Promise<Quad | null> {
  const skia = await loadSkia();
  return consumeImage(decodeImage(skia, bytes), image =>
    detectCorners(skia, image),
  );
}

export async function detectInScene(...layers: string[]): Promise<Quad | null> {
  return detectInBytes(await encodeScene(...layers));
}

/** Returns the largest distance between corresponding corners, or Infinity for null. */
export function measureCornerError(
  actual: Quad | null,
  expected: Quad,
): number {
  return actual
    ? Math.max(
        ...actual.map((corner, index) =>
          computeDistance(corner, expected[index]),
        ),
      )
    : Infinity;
}
