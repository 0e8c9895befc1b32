import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { STORAGE_DIRECTORY_NAME } from '@/constants/storage';
import type { FileSystem } from '@/core/adapters';

export function getFile(path: string): File {
  return new File(Paths.document, STORAGE_DIRECTORY_NAME, path);
}

function getDirectory(path: string): Directory {
  return new Directory(Paths.document, STORAGE_DIRECTORY_NAME, path);
}

/** Returns the file after creating its parent directories. */
export function prepareFile(path: string): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export const fileSystem: FileSystem = {
  getUri: (path) => Paths.join(Paths.document, STORAGE_DIRECTORY_NAME, path),
  getImageUri: async (path) => getFile(path).uri,
  async getFileSize(path) {
    const file = getFile(path);
    return file.exists ? file.size : null;
  },
  async listDirectory(path) {
    const directory = getDirectory(path);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },
  async readFile(path, range) {
    if (!range) return getFile(path).bytes();
    const handle = getFile(path).open(FileMode.ReadOnly);
    try {
      handle.offset = range.offset;
      return handle.readBytes(range.length);
    } finally {
      handle.close();
    }
  },
  writeFile: async (path, bytes) => prepareFile(path).write(bytes),
  async openFile(path) {
    const file = prepareFile(path);
    // iOS opens only an existing file.
    if (!file.exists) file.create();
    const handle = file.open(FileMode.ReadWrite);
    return {
      async write(offset, bytes) {
        handle.offset = offset;
        handle.writeBytes(bytes);
      },
      close: async () => handle.close(),
    };
  },
  async deletePath(path) {
    const { exists, isDirectory } = Paths.info(fileSystem.getUri(path));
    if (exists) (isDirectory ? getDirectory(path) : getFile(path)).delete();
  },
  getFreeBytes: async () => Paths.availableDiskSpace,
};
