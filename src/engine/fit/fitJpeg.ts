import type { SkImage } from '@shopify/react-native-skia';
import { clampValue } from '@/utils/clampValue';
import { encodeJpeg } from '../render/images';
import { yieldToEventLoop } from '../scheduling';
import { computeLogScale, MAX_QUALITY, MIN_QUALITY } from './fitSettings';

/** A photo's bytes follow about this power of the quantisation scale. */
const TYPICAL_EXPONENT = -0.55;
/** One at the highest quality, then at most 7 iterations. */
const MAX_ENCODE_COUNT = 8;

export interface FittedJpeg {
  bytes: Uint8Array;
  /** An integer from 30 to 95. */
  quality: number;
  /** False when `bytes`, at quality 30, still exceeds `maxBytes`. */
  fitted: boolean;
}

/** Follows the power curve through the first two of `encodes`, which are the most recent. */
function predictBytes(encodes: FittedJpeg[], quality: number): number {
  const [last, previous] = encodes;
  const lastScale = computeLogScale(last.quality);
  const exponent = previous
    ? Math.log(previous.bytes.length / last.bytes.length) /
      (computeLogScale(previous.quality) - lastScale)
    : TYPICAL_EXPONENT;
  return (
    last.bytes.length *
    Math.exp(exponent * (computeLogScale(quality) - lastScale))
  );
}

/**
 * Encodes `image`, at its own pixel size, with the highest quality that fits
 * `maxBytes`. Predictions only choose what to encode; real encodes decide.
 */
export async function fitJpeg(
  image: SkImage,
  maxBytes: number | null,
  signal?: AbortSignal,
): Promise<FittedJpeg> {
  const limitBytes = maxBytes ?? Infinity;
  const encodes: FittedJpeg[] = [];
  // The qualities that no encode has decided yet.
  let [low, high] = [MIN_QUALITY, MAX_QUALITY];

  function selectQuality(): number {
    if (encodes.length === 0) {
      return high;
    }
    let quality = high;
    while (quality > low && predictBytes(encodes, quality) > limitBytes) {
      quality--;
    }
    // Either outcome must leave a range that bisection could finish.
    const maxRange = 2 ** (MAX_ENCODE_COUNT - encodes.length - 1) - 1;
    return clampValue(quality, high - maxRange, low + maxRange);
  }

  while (low <= high) {
    const quality = selectQuality();
    await yieldToEventLoop(signal);
    const bytes = encodeJpeg(image, quality);
    const fitted = bytes.length <= limitBytes;
    encodes.unshift({ bytes, quality, fitted });
    if (fitted) {
      low = quality + 1;
    } else {
      high = quality - 1;
    }
  }
  return encodes.find(encode => encode.fitted) ?? encodes[0];
}
