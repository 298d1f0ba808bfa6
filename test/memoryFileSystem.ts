import type { FileSystem } from '@/services/fileSystem';

export class MemoryFileSystem implements FileSystem {
  readonly dataDirectory = '/data';
  readonly cacheDirectory = '/cache';
  readonly files = new Map<string, Uint8Array>();
  /** A write beyond this total leaves a partial file and fails, like a full disk. */
  capacityBytes = 64_000_000_000;

  listPaths(directory: string): string[] {
    return [...this.files.keys()].filter(path =>
      path.startsWith(`${directory}/`),
    );
  }

  async readFile(path: string): Promise<Uint8Array> {
    return this.getContent(path);
  }

  async readFileHeader(path: string, byteCount: number): Promise<Uint8Array> {
    return this.getContent(path).slice(0, byteCount);
  }

  async readFileTail(path: string, byteCount: number): Promise<Uint8Array> {
    return this.getContent(path).slice(-byteCount);
  }

  async writeFile(path: string, bytes: Uint8Array): Promise<void> {
    const freeBytes = await this.getFreeBytes();
    this.files.set(path, new Uint8Array(bytes.subarray(0, freeBytes)));
    if (bytes.length > freeBytes) {
      throw new Error(`Wrote ${freeBytes} of ${bytes.length} bytes to ${path}`);
    }
  }

  async copyFile(sourcePath: string, targetPath: string): Promise<void> {
    await this.writeFile(targetPath, this.getContent(sourcePath));
  }

  async moveFile(sourcePath: string, targetPath: string): Promise<void> {
    this.files.set(targetPath, this.getContent(sourcePath));
    this.files.delete(sourcePath);
  }

  async removePath(path: string): Promise<void> {
    for (const filePath of [path, ...this.listPaths(path)]) {
      this.files.delete(filePath);
    }
  }

  async hasFile(path: string): Promise<boolean> {
    return this.files.has(path);
  }

  async getFileSize(path: string): Promise<number> {
    return this.getContent(path).length;
  }

  async listDirectory(path: string): Promise<string[]> {
    const names = this.listPaths(path).map(
      filePath => filePath.slice(path.length + 1).split('/')[0],
    );
    return [...new Set(names)];
  }

  async getFreeBytes(): Promise<number> {
    const usedBytes = [...this.files.values()].reduce(
      (total, content) => total + content.length,
      0,
    );
    return Math.max(0, this.capacityBytes - usedBytes);
  }

  clearCaches(): Promise<void> {
    return this.removePath(this.cacheDirectory);
  }

  getFileUri(path: string): string {
    return `file://${path}`;
  }

  protected getContent(path: string): Uint8Array {
    const content = this.files.get(path);
    if (!content) {
      throw new Error(`No file exists at ${path}`);
    }
    return content;
  }
}
