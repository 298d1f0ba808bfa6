import AsyncStorage from '@react-native-async-storage/async-storage';
import { Skia } from '@shopify/react-native-skia';
import type { Services } from '..';
import { deviceLocale } from './deviceLocale';
import { documentScanner } from './documentScanner';
import { fileOutput } from './fileOutput';
import { fileSystem } from './fileSystem';
import { fontLoader } from './fontLoader';
import { haptics } from './haptics';
import { imageConverter } from './imageConverter';
import { camera, photoPicker } from './imagePicker';
import { pdfPicker } from './pdfPicker';
import { pdfRasterizer } from './pdfRasterizer';
import { PdfViewer } from './PdfViewer';
import { permissions } from './permissions';
import { wakeLock } from './wakeLock';

export function createDeviceServices(): Services {
  return {
    skia: Skia,
    keyValueStore: AsyncStorage,
    fileSystem,
    imageConverter,
    pdfRasterizer,
    fontLoader,
    photoPicker,
    pdfPicker,
    documentScanner,
    camera,
    permissions,
    fileOutput,
    haptics,
    wakeLock,
    deviceLocale,
    PdfViewer,
  };
}
