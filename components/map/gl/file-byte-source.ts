import type { FileSystem } from '@/core/adapters';
import type { ByteSource } from './local-protocols';

export function createFileByteSource(fileSystem: FileSystem): ByteSource {
  const rootUri = fileSystem.getUri('').replace(/\/?$/, '/');
  return async (uri, range) => {
    const path = uri.slice(rootUri.length);
    if (!uri.startsWith(rootUri) || path.includes('..')) throw new Error(`URI ${uri} is outside ${rootUri}`);
    return fileSystem.readFile(path, range);
  };
}
