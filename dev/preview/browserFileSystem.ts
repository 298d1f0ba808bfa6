import { delMany, entries, set } from 'idb-keyval';
import { MemoryFileSystem } from '@test/memoryFileSystem';

/** The in-memory file system, mirrored to IndexedDB so that a reload acts as a restart. */
export class BrowserFileSystem extends MemoryFileSystem {
  /** About what a browser tab can hold. */
  override capacityBytes = 2_000_000_000;
  private readonly objectUrls = new WeakMap<Uint8Array, string>();

  async restoreFiles(): Promise<void> {
    for (const [path, content] of await entries<string, Uint8Array>()) {
      this.files.set(path, content);
    }
  }

  override async writeFile(path: string, bytes: Uint8Array): Promise<void> {
    await super.writeFile(path, bytes);
    if (path.startsWith(this.dataDirectory)) {
      await set(path, this.getContent(path));
    }
  }

  override async moveFile(
    sourcePath: string,
    targetPath: string,
  ): Promise<void> {
    await this.copyFile(sourcePath, targetPath);
    await this.removePath(sourcePath);
  }

  override async removePath(path: string): Promise<void> {
    if (path.startsWith(this.dataDirectory)) {
      await delMany([path, ...this.listPaths(path)]);
    }
    await super.removePath(path);
  }

  override getFileUri(path: string): string {
    const content = this.getContent(path);
    const url =
      this.objectUrls.get(content) ??
      URL.createObjectURL(new Blob([content.slice()]));
    this.objectUrls.set(content, url);
    return url;
  }
}
