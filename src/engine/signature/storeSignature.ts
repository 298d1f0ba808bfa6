import type { FileSystem } from '@/services/fileSystem';
import { classifyWriteError } from '@/storage/freeSpace';
import { createSourcePath, resolveDataPath } from '@/storage/paths';
import type { Signature } from '@/types/signature';
import { createId } from '@/utils/createId';
import type { SignaturePng } from './signaturePng';

/** Writes the PNG as a source and returns the record for the caller to save. */
export async function storeSignature(
  fileSystem: FileSystem,
  source: Signature['source'],
  { bytes, pixelSize }: SignaturePng,
): Promise<Signature> {
  const pngPath = createSourcePath('png');
  try {
    await fileSystem.writeFile(resolveDataPath(fileSystem, pngPath), bytes);
  } catch (error) {
    throw await classifyWriteError(fileSystem, error);
  }
  const createdAt = new Date().toISOString();
  return { id: createId(), source, pngPath, pixelSize, createdAt };
}
