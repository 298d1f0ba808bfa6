import { loadAppRuntime } from '@/store/appRuntime';
import { createPickedFile } from '@dev/shared/pickedFile';
import { createTestEngineContext } from './engineContext';
import { createSolidImage } from './fixtures/images';
import { MemoryKeyValueStore } from './memoryKeyValueStore';

/** The app's stores without its screens. */
export async function createTestRuntime() {
  const services = {
    ...(await createTestEngineContext()),
    keyValueStore: new MemoryKeyValueStore(),
  };
  const runtime = await loadAppRuntime(services);
  const photo = createPickedFile(
    services.fileSystem,
    'photo.jpg',
    await createSolidImage('red').jpeg().toBuffer(),
  );

  function importPhotos(files = [photo]) {
    return runtime.importStore.getState().importFiles({
      projectId: 'visa',
      projectName: 'Visa papers',
      sourceType: 'photo',
      files,
    });
  }

  return { ...runtime, services, photo, importPhotos };
}
