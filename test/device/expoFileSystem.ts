// The part of expo-file-system that the device adapter uses, on Node's file system.
import fs from 'node:fs';
import { fileURLToPath } from 'node:url';

/** As on iOS, neither mode creates a missing file. */
export const FileMode = { ReadOnly: 'r', WriteOnly: 'r+' };

class FileHandle {
  offset = 0;

  constructor(private readonly descriptor: number) {}

  get size() {
    return fs.fstatSync(this.descriptor).size;
  }

  readBytes(length: number) {
    const bytes = new Uint8Array(length);
    const byteCount = fs.readSync(this.descriptor, bytes, {
      position: this.offset,
    });
    return bytes.slice(0, byteCount);
  }

  writeBytes(bytes: Uint8Array) {
    fs.writeFileSync(this.descriptor, bytes);
  }

  close() {
    fs.closeSync(this.descriptor);
  }
}

export class File {
  private readonly path: string;

  constructor(uri: string) {
    this.path = fileURLToPath(uri);
  }

  async bytes() {
    return new Uint8Array(fs.readFileSync(this.path));
  }

  create() {
    fs.writeFileSync(this.path, '');
  }

  open(mode: string) {
    return new FileHandle(fs.openSync(this.path, mode));
  }
}
