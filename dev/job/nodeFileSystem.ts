import { createReadStream, existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { pathToFileURL } from 'node:url';
import type { FileSystem } from '@/services/fileSystem';

async function createParentDirectory(path: string): Promise<void> {
  await fs.mkdir(dirname(path), { recursive: true });
}

function removePath(path: string): Promise<void> {
  return fs.rm(path, { recursive: true, force: true });
}

export function createNodeFileSystem(rootDirectory: string): FileSystem {
  const cacheDirectory = join(rootDirectory, 'cache');
  return {
    dataDirectory: join(rootDirectory, 'data'),
    cacheDirectory,
    readFile: path => fs.readFile(path),
    readFileHeader: (path, byteCount) =>
      buffer(createReadStream(path, { end: byteCount - 1 })),
    async readFileTail(path, byteCount) {
      const start = Math.max(0, (await fs.stat(path)).size - byteCount);
      return buffer(createReadStream(path, { start }));
    },
    async writeFile(path, bytes) {
      await createParentDirectory(path);
      await fs.writeFile(path, bytes);
    },
    async copyFile(sourcePath, targetPath) {
      await createParentDirectory(targetPath);
      await fs.copyFile(sourcePath, targetPath);
    },
    async moveFile(sourcePath, targetPath) {
      await createParentDirectory(targetPath);
      await fs.rename(sourcePath, targetPath);
    },
    removePath,
    hasFile: async path => existsSync(path),
    getFileSize: async path => (await fs.stat(path)).size,
    listDirectory: async path => (existsSync(path) ? fs.readdir(path) : []),
    async getFreeBytes() {
      const { bavail, bsize } = await fs.statfs(rootDirectory);
      return bavail * bsize;
    },
    clearCaches: () => removePath(cacheDirectory),
    getFileUri: path => pathToFileURL(path).href,
  };
}
