import { constants, existsSync, statSync } from 'node:fs';
import { mkdir, open, readdir, rm, statfs, writeFile, type FileHandle } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import type { ByteRange, FileSystem } from '@/core/adapters';

async function readRange(handle: FileHandle, { offset, length }: ByteRange): Promise<Uint8Array> {
  const { buffer, bytesRead } = await handle.read(new Uint8Array(length), 0, length, offset);
  return buffer.subarray(0, bytesRead);
}

export function createNodeFileSystem(rootDirectory: string): FileSystem {
  function resolvePath(path: string): string {
    return join(rootDirectory, path);
  }

  async function createParentDirectory(path: string): Promise<void> {
    await mkdir(dirname(resolvePath(path)), { recursive: true });
  }

  return {
    getUri: (path) => pathToFileURL(resolvePath(path)).href,
    getImageUri: async (path) => pathToFileURL(resolvePath(path)).href,
    getFileSize: async (path) => statSync(resolvePath(path), { throwIfNoEntry: false })?.size ?? null,
    listDirectory: async (path) => (existsSync(resolvePath(path)) ? readdir(resolvePath(path)) : []),
    async readFile(path, range) {
      const handle = await open(resolvePath(path));
      try {
        return await readRange(handle, range ?? { offset: 0, length: (await handle.stat()).size });
      } finally {
        await handle.close();
      }
    },
    async writeFile(path, bytes) {
      await createParentDirectory(path);
      await writeFile(resolvePath(path), bytes);
    },
    async openFile(path) {
      await createParentDirectory(path);
      const handle = await open(resolvePath(path), constants.O_RDWR | constants.O_CREAT);
      return {
        async write(offset, bytes) {
          await handle.write(bytes, 0, bytes.length, offset);
        },
        close: () => handle.close(),
      };
    },
    deletePath: (path) => rm(resolvePath(path), { recursive: true, force: true }),
    async getFreeBytes() {
      const { bavail, bsize } = await statfs(rootDirectory);
      return bavail * bsize;
    },
  };
}
