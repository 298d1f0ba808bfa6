import type { FileSystem } from '@/services/fileSystem';
import { AppError } from '@/utils/errors';

/** Headroom for records and temporary files. Below it, storage counts as full. */
const RESERVED_BYTES = 10_000_000;

async function findStorageError(
  fileSystem: FileSystem,
  requiredBytes: number,
): Promise<AppError | null> {
  const freeBytes = await fileSystem.getFreeBytes();
  if (freeBytes >= requiredBytes + RESERVED_BYTES) {
    return null;
  }
  return new AppError(
    'storage-full',
    `freeBytes ${freeBytes} is below requiredBytes ${requiredBytes} plus ${RESERVED_BYTES} reserved`,
  );
}

/** Rejects with `storage-full` unless `requiredBytes` can be written. */
export async function assertFreeSpace(
  fileSystem: FileSystem,
  requiredBytes: number,
): Promise<void> {
  const storageError = await findStorageError(fileSystem, requiredBytes);
  if (storageError) {
    throw storageError;
  }
}

/**
 * A full disk has no reliable error code, so free space decides whether a
 * failed write is `storage-full`. Call it before removing the partial file.
 */
export async function classifyWriteError(
  fileSystem: FileSystem,
  error: unknown,
  requiredBytes = 0,
): Promise<unknown> {
  if (error instanceof AppError) {
    return error;
  }
  return (await findStorageError(fileSystem, requiredBytes)) ?? error;
}
