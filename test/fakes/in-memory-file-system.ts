import { sumBy } from 'es-toolkit/math';
import type { ByteRange, FileHandle, FileSystem } from '@/core/adapters';

/** A FileSystem of limited capacity. A write that does not fit stores the bytes that do, then fails. */
export class InMemoryFileSystem implements FileSystem {
  readonly files = new Map<string, Uint8Array>();
  capacityBytes = 1e9;

  getUsedBytes() {
    return sumBy([...this.files.values()], (bytes) => bytes.length);
  }

  getUri(path: string) {
    return `file:///${path}`;
  }

  async getImageUri(path: string) {
    return this.getUri(path);
  }

  async getFileSize(path: string) {
    return this.files.get(path)?.length ?? null;
  }

  async listDirectory(path: string) {
    const names = this.listDescendants(path).map(
      (filePath) => filePath.slice(path.length + 1).split('/')[0]!,
    );
    return [...new Set(names)];
  }

  async readFile(path: string, range?: ByteRange) {
    const bytes = this.files.get(path);
    if (!bytes) throw new Error(`ENOENT: ${path}`);
    return range ? bytes.slice(range.offset, range.offset + range.length) : bytes.slice();
  }

  async writeFile(path: string, bytes: Uint8Array) {
    this.files.delete(path);
    this.writeBytes(path, 0, bytes);
  }

  async openFile(path: string): Promise<FileHandle> {
    this.writeBytes(path, 0, new Uint8Array());
    return {
      write: async (offset, bytes) => this.writeBytes(path, offset, bytes),
      close: async () => {},
    };
  }

  async deletePath(path: string) {
    for (const filePath of [path, ...this.listDescendants(path)]) this.files.delete(filePath);
  }

  async getFreeBytes() {
    return Math.max(0, this.capacityBytes - this.getUsedBytes());
  }

  private listDescendants(directory: string) {
    return [...this.files.keys()].filter((path) => path.startsWith(`${directory}/`));
  }

  private writeBytes(path: string, offset: number, bytes: Uint8Array) {
    const previous = this.files.get(path) ?? new Uint8Array();
    const requiredLength = Math.max(previous.length, offset + bytes.length);
    const maxLength = previous.length + Math.max(0, this.capacityBytes - this.getUsedBytes());
    const content = new Uint8Array(requiredLength);
    content.set(previous);
    content.set(bytes, offset);
    this.files.set(path, content.slice(0, maxLength));
    if (requiredLength > maxLength) throw new Error(`ENOSPC: cannot write ${bytes.length} bytes to ${path}`);
  }
}
