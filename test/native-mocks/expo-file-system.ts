import * as fs from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { createTemporaryDirectory } from '@/test/support/temporary-directory';

/** The part of expo-file-system that the adapters use, on Node's file system and with iOS's stricter rules. */
function resolvePath(parts) {
  return join(...parts.map((part) => (part.uri ?? part).replace('file://', '')));
}

class Entry {
  constructor(...parts) {
    this.path = resolvePath(parts);
  }
  get uri() {
    return `file://${this.path}`;
  }
  get name() {
    return basename(this.path);
  }
  get parentDirectory() {
    return new Directory(dirname(this.path));
  }
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class Directory extends Entry {
  get exists() {
    return Paths.info(this.path).isDirectory === true;
  }
  create({ intermediates }) {
    fs.mkdirSync(this.path, { recursive: intermediates });
  }
  list() {
    return fs.readdirSync(this.path).map((name) => new Entry(this.path, name));
  }
}

export class File extends Entry {
  static createDownloadTask = jest.fn();

  get exists() {
    return Paths.info(this.path).isDirectory === false;
  }
  get size() {
    return this.exists ? fs.statSync(this.path).size : 0;
  }
  create() {
    fs.writeFileSync(this.path, '', { flag: 'wx' });
  }
  write(bytes) {
    fs.writeFileSync(this.path, bytes);
  }
  async bytes() {
    return new Uint8Array(fs.readFileSync(this.path));
  }
  open(mode) {
    const descriptor = fs.openSync(this.path, mode === FileMode.ReadOnly ? 'r' : 'r+');
    return {
      offset: 0,
      readBytes(length) {
        const bytes = new Uint8Array(length);
        return bytes.slice(0, fs.readSync(descriptor, bytes, 0, length, this.offset));
      },
      writeBytes(bytes) {
        fs.writeSync(descriptor, bytes, 0, bytes.length, this.offset);
      },
      close: () => fs.closeSync(descriptor),
    };
  }
}

export const FileMode = { ReadOnly: 'r', ReadWrite: 'rw' };

export const Paths = {
  document: new Directory(createTemporaryDirectory()),
  availableDiskSpace: 32e9,
  join: (...parts) => `file://${resolvePath(parts)}`,
  info(uri) {
    const stats = fs.statSync(resolvePath([uri]), { throwIfNoEntry: false });
    return { exists: stats !== undefined, isDirectory: stats?.isDirectory() ?? null };
  },
};
