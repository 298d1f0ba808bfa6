// react-native-fs on a temporary directory, with the failures of its iOS implementation.
import { constants, existsSync, mkdtempSync } from 'node:fs';
import fs from 'node:fs/promises';
import { tmpdir } from 'node:os';

const containerDirectory = mkdtempSync(`${tmpdir()}/dokufit-container-`);

export const DocumentDirectoryPath = `${containerDirectory}/Documents`;
export const CachesDirectoryPath = `${containerDirectory}/Caches`;
export const TemporaryDirectoryPath = `${containerDirectory}/tmp/`;

export const stat = fs.stat;
export const readdir = jest.fn((path: string) => fs.readdir(path));
export const unlink = jest.fn((path: string) =>
  fs.rm(path, { recursive: true }),
);
export const mkdir = jest.fn((path: string) =>
  fs.mkdir(path, { recursive: true }),
);

export async function exists(path: string) {
  return existsSync(path);
}

export async function getFSInfo() {
  return { totalSpace: 64_000, freeSpace: 5_000 };
}

export function copyFile(sourcePath: string, targetPath: string) {
  return fs.copyFile(sourcePath, targetPath, constants.COPYFILE_EXCL);
}

export async function moveFile(sourcePath: string, targetPath: string) {
  await copyFile(sourcePath, targetPath);
  await fs.rm(sourcePath);
}

afterEach(() => fs.rm(containerDirectory, { recursive: true, force: true }));
