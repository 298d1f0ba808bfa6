import { PDFiumLibrary } from '@hyzyla/pdfium';
import pdfiumWasm from '@hyzyla/pdfium/pdfium.wasm';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Skia } from '@shopify/react-native-skia';
import type { EngineServices, Services } from '@/services';
import { createPdfiumRasterizer } from '../shared/pdfiumRasterizer';
import { createBrowserCapture } from './browserCapture';
import { createBrowserFileOutput } from './browserFileOutput';
import { BrowserFileSystem } from './browserFileSystem';
import { browserFontLoader } from './browserFontLoader';
import { createBrowserImageConverter } from './browserImageConverter';
import { createBrowserPdfViewer } from './browserPdfViewer';
import { pickBrowserFiles } from './browserPickers';
import { loadAssetBytes } from '../shared/loadAssetBytes';

let pdfiumPromise: Promise<PDFiumLibrary> | undefined;

function loadPdfium(): Promise<PDFiumLibrary> {
  pdfiumPromise ??= loadAssetBytes(pdfiumWasm).then(bytes =>
    PDFiumLibrary.init({ wasmBinary: bytes.buffer }),
  );
  return pdfiumPromise;
}

export async function createBrowserServices(): Promise<Services> {
  const fileSystem = new BrowserFileSystem();
  await fileSystem.restoreFiles();
  const engineServices: EngineServices = {
    skia: Skia,
    fileSystem,
    imageConverter: createBrowserImageConverter(fileSystem),
    pdfRasterizer: createPdfiumRasterizer(loadPdfium, fileSystem),
    fontLoader: browserFontLoader,
  };
  return {
    ...engineServices,
    ...createBrowserCapture(fileSystem),
    keyValueStore: AsyncStorage,
    photoPicker: {
      pickPhotos: ({ allowMultiple }) =>
        pickBrowserFiles(fileSystem, 'image/*', allowMultiple),
    },
    pdfPicker: {
      pickPdfs: () => pickBrowserFiles(fileSystem, 'application/pdf', true),
    },
    fileOutput: createBrowserFileOutput(fileSystem),
    haptics: { playEffect: () => {} },
    wakeLock: { acquireLock: async () => {}, releaseLock: async () => {} },
    deviceLocale: {
      getLanguageTags: () => [...navigator.languages],
      getRegionCode: () =>
        new Intl.Locale(navigator.language).maximize().region ?? '',
    },
    PdfViewer: createBrowserPdfViewer(engineServices),
  };
}
