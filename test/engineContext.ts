import { createEngineContext, type EngineContext } from '@/engine/context';
import { createNodeServices } from '@dev/job/nodeServices';
import { MemoryFileSystem } from './memoryFileSystem';

export type TestEngineContext = EngineContext & {
  fileSystem: MemoryFileSystem;
};

/** Real Skia, sharp and PDFium over an in-memory file system. */
export async function createTestEngineContext(): Promise<TestEngineContext> {
  const fileSystem = new MemoryFileSystem();
  const services = await createNodeServices(fileSystem);
  return { ...createEngineContext(services), fileSystem };
}
