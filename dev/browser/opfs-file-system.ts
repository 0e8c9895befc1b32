import type { ByteRange, FileSystem } from '@/core/adapters';

const ROOT_DIRECTORY = 'documents';

/** Each OPFS call is a slow round trip, and an install writes hundreds of glyph files to a few directories. */
const directoryCache = new Map<string, FileSystemDirectoryHandle>();

async function getDirectory(path: string, create: boolean): Promise<FileSystemDirectoryHandle> {
  let directory = directoryCache.get(path);
  if (directory) return directory;
  directory = await navigator.storage.getDirectory();
  for (const name of [ROOT_DIRECTORY, ...path.split('/').filter(Boolean)]) {
    directory = await directory.getDirectoryHandle(name, { create });
  }
  directoryCache.set(path, directory);
  return directory;
}

async function getParent(
  path: string,
  create: boolean,
): Promise<[directory: FileSystemDirectoryHandle, name: string]> {
  const separatorIndex = path.lastIndexOf('/');
  return [await getDirectory(path.slice(0, separatorIndex + 1), create), path.slice(separatorIndex + 1)];
}

async function getFileHandle(path: string, create: boolean): Promise<FileSystemFileHandle> {
  const [directory, name] = await getParent(path, create);
  return directory.getFileHandle(name, { create });
}

async function readBytes(handle: FileSystemFileHandle, range?: ByteRange): Promise<Uint8Array> {
  const file = await handle.getFile();
  const blob = range ? file.slice(range.offset, range.offset + range.length) : file;
  return new Uint8Array(await blob.arrayBuffer());
}

async function ignoreNotFound<Result>(runOperation: () => Promise<Result>): Promise<Result | null> {
  try {
    return await runOperation();
  } catch (error) {
    if (error instanceof DOMException && error.name === 'NotFoundError') return null;
    throw error;
  }
}

/** The preview's storage, in the browser's origin private file system. */
export function createOpfsFileSystem(getFreeBytes: () => number): FileSystem {
  function assertFreeSpace(path: string, bytes: Uint8Array): void {
    if (bytes.length > getFreeBytes())
      throw new Error(`ENOSPC: cannot write ${bytes.length} bytes to ${path}`);
  }

  return {
    getUri: (path) => `file:///${ROOT_DIRECTORY}/${path}`,
    getImageUri: async (path) => URL.createObjectURL(await (await getFileHandle(path, false)).getFile()),
    getFileSize: (path) =>
      ignoreNotFound(async () => (await (await getFileHandle(path, false)).getFile()).size),
    listDirectory: async (path) =>
      (await ignoreNotFound(async () => Array.fromAsync((await getDirectory(path, false)).keys()))) ?? [],
    readFile: async (path, range) => readBytes(await getFileHandle(path, false), range),
    async writeFile(path, bytes) {
      assertFreeSpace(path, bytes);
      const stream = await (await getFileHandle(path, true)).createWritable();
      await stream.write(bytes as Uint8Array<ArrayBuffer>);
      await stream.close();
    },
    async openFile(path) {
      const handle = await getFileHandle(path, true);
      let stream: Promise<FileSystemWritableFileStream> | null = null;

      return {
        async write(position, bytes) {
          assertFreeSpace(path, bytes);
          stream ??= handle.createWritable({ keepExistingData: true });
          await (await stream).write({ type: 'write', position, data: bytes as Uint8Array<ArrayBuffer> });
        },
        // OPFS commits writes when their stream is closed.
        close: async () => (await stream)?.close(),
      };
    },
    async deletePath(path) {
      await ignoreNotFound(async () => {
        const [directory, name] = await getParent(path, false);
        await directory.removeEntry(name, { recursive: true });
        directoryCache.clear();
      });
    },
    getFreeBytes: async () => getFreeBytes(),
  };
}
