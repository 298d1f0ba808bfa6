import { Skia } from '@shopify/react-native-skia';
import { useEffect } from 'react';
import { Text } from 'react-native';
import type { Services } from '@/services';
import type { PdfViewerProps } from '@/services/pdfViewer';
import { createNodeServices } from '@dev/job/nodeServices';
import { MemoryFileSystem } from './memoryFileSystem';
import { MemoryKeyValueStore } from './memoryKeyValueStore';

function FakePdfViewer({ path, onLoad }: PdfViewerProps) {
  useEffect(() => onLoad(), [onLoad]);
  return <Text testID="pdf-viewer">{path}</Text>;
}

/** The real engine services, with mocks for those that open a system screen. */
export async function createTestServices() {
  const fileSystem = new MemoryFileSystem();
  return {
    ...(await createNodeServices(fileSystem, Skia)),
    fileSystem,
    keyValueStore: new MemoryKeyValueStore(),
    photoPicker: { pickPhotos: jest.fn().mockResolvedValue([]) },
    pdfPicker: { pickPdfs: jest.fn().mockResolvedValue([]) },
    documentScanner: { scanPages: jest.fn().mockResolvedValue([]) },
    camera: { takePhoto: jest.fn().mockResolvedValue(null) },
    permissions: {
      checkCamera: jest.fn().mockResolvedValue('granted'),
      requestCamera: jest.fn().mockResolvedValue('granted'),
      hasLimitedPhotoAccess: jest.fn().mockResolvedValue(false),
      openSettings: jest.fn().mockResolvedValue(undefined),
    },
    fileOutput: {
      shareFiles: jest.fn().mockResolvedValue(undefined),
      saveToFiles: jest.fn().mockResolvedValue('saved'),
      saveToPhotos: jest.fn().mockResolvedValue(undefined),
    },
    haptics: { playEffect: jest.fn() },
    wakeLock: {
      acquireLock: jest.fn().mockResolvedValue(undefined),
      releaseLock: jest.fn().mockResolvedValue(undefined),
    },
    deviceLocale: {
      getLanguageTags: jest.fn(() => ['en-GB']),
      getRegionCode: jest.fn(() => 'GB'),
    },
    PdfViewer: FakePdfViewer as Services['PdfViewer'],
  } satisfies Services;
}

export type TestServices = Awaited<ReturnType<typeof createTestServices>>;
