import { readFile } from 'node:fs/promises';
import { PDFiumLibrary } from '@hyzyla/pdfium';
import type { EngineServices, SkiaApi } from '@/services';
import type { FileSystem } from '@/services/fileSystem';
import { createPdfiumRasterizer } from '../shared/pdfiumRasterizer';
import { nodeFontLoader } from './nodeFontLoader';
import { createSharpImageConverter } from './sharpImageConverter';

// These two CommonJS builds have no type declarations. Only CanvasKit's full
// build encodes JPEG.
const initializeCanvasKit: () => Promise<unknown> = require('canvaskit-wasm/bin/full/canvaskit');
const createSkiaApi: (canvasKit: unknown) => SkiaApi =
  require('@shopify/react-native-skia/lib/commonjs/skia/web').JsiSkApi;

let skiaPromise: Promise<SkiaApi> | undefined;
let pdfiumPromise: Promise<PDFiumLibrary> | undefined;

export function loadSkia(): Promise<SkiaApi> {
  skiaPromise ??= initializeCanvasKit().then(createSkiaApi);
  return skiaPromise;
}

export function loadPdfium(): Promise<PDFiumLibrary> {
  pdfiumPromise ??= readFile(
    require.resolve('@hyzyla/pdfium/pdfium.wasm'),
  ).then(bytes =>
    PDFiumLibrary.init({ wasmBinary: new Uint8Array(bytes).buffer }),
  );
  return pdfiumPromise;
}

/** `loadedSkia` is for a caller that already has a CanvasKit instance. */
export async function createNodeServices(
  fileSystem: FileSystem,
  loadedSkia?: SkiaApi,
): Promise<EngineServices> {
  const skia = loadedSkia ?? (await loadSkia());
  return {
    skia,
    fileSystem,
    imageConverter: createSharpImageConverter(skia, fileSystem),
    pdfRasterizer: createPdfiumRasterizer(loadPdfium, fileSystem),
    fontLoader: nodeFontLoader,
  };
}
