import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Creates an empty directory. Under Jest it is deleted when the run ends. */
export function createTemporaryDirectory(): string {
  return mkdtempSync(join(process.env.VARDA_TEST_DIRECTORY ?? tmpdir(), 'varda-'));
}
