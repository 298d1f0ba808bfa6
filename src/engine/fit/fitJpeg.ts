import type { SkImage } from '@shopify/react-native-skia';
import { encodeJpeg } from '../render/images';
import { yieldToEventLoop } from '../scheduling';
import { findHighestPassing } from './findHighestPassing';
import { MAX_QUALITY, MIN_QUALITY } from './fitSettings';

export interface FittedJpeg {
  bytes: Uint8Array;
  /** An integer from 30 to 95. */
  quality: number;
  /** False when `bytes`, at quality 30, still exceeds `maxBytes`. */
  fitted: boolean;
}

/** Encodes `image`, at its own pixel size, with the highest quality that fits `maxBytes`. */
export async function fitJpeg(
  image: SkImage,
  maxBytes: number | null,
  signal?: AbortSignal,
): Promise<FittedJpeg> {
  async function encodeAtQuality(quality: number): Promise<FittedJpeg> {
    await yieldToEventLoop(signal);
    const bytes = encodeJpeg(image, quality);
    return { bytes, quality, fitted: bytes.length <= (maxBytes ?? Infinity) };
  }

  let result = await encodeAtQuality(MAX_QUALITY);
  if (!result.fitted) {
    await findHighestPassing(MIN_QUALITY, MAX_QUALITY - 1, async quality => {
      const candidate = await encodeAtQuality(quality);
      if (candidate.fitted || !result.fitted) {
        result = candidate;
      }
      return candidate.fitted;
    });
  }
  return result;
}
