import type { Skia } from '@shopify/react-native-skia';
import type { Camera, DocumentScanner } from './capture';
import type { DeviceLocale } from './deviceLocale';
import type { FileOutput } from './fileOutput';
import type { FileSystem } from './fileSystem';
import type { FontLoader } from './fontLoader';
import type { Haptics } from './haptics';
import type { ImageConverter } from './imageConverter';
import type { KeyValueStore } from './keyValueStore';
import type { PdfRasterizer } from './pdfRasterizer';
import type { PdfViewer } from './pdfViewer';
import type { Permissions } from './permissions';
import type { PdfPicker, PhotoPicker } from './pickers';
import type { WakeLock } from './wakeLock';

export type SkiaApi = typeof Skia;

/** The capabilities that the engine needs. None has a user interface. */
export interface EngineServices {
  skia: SkiaApi;
  fileSystem: FileSystem;
  imageConverter: ImageConverter;
  pdfRasterizer: PdfRasterizer;
  fontLoader: FontLoader;
}

/** Every device capability. An entry point creates them and passes them to `App`. */
export interface Services extends EngineServices {
  keyValueStore: KeyValueStore;
  photoPicker: PhotoPicker;
  pdfPicker: PdfPicker;
  documentScanner: DocumentScanner;
  camera: Camera;
  permissions: Permissions;
  fileOutput: FileOutput;
  haptics: Haptics;
  wakeLock: WakeLock;
  deviceLocale: DeviceLocale;
  PdfViewer: PdfViewer;
}
