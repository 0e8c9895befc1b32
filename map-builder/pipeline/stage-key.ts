import { createHash } from 'node:crypto';
import { createReadStream, statSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { isBuiltin } from 'node:module';
import { join, resolve } from 'node:path';
import { build } from 'esbuild';

export const REPOSITORY_DIRECTORY = resolve(__dirname, '../..');

/** A larger file is identified by its size and modification time: reading a national DEM takes minutes. */
const MAX_HASHED_FILE_BYTES = 500e6;

export function computeSha256(data: Uint8Array | string): string {
  return createHash('sha256').update(data).digest('hex');
}

/** Identifies the content of a file or directory, wherever it is. */
async function fingerprintPath(path: string): Promise<string> {
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats) return 'missing';
  if (stats.size > MAX_HASHED_FILE_BYTES) return `${stats.size} bytes at ${stats.mtimeMs}`;
  const hash = createHash('sha256');
  if (stats.isDirectory()) {
    for (const name of (await readdir(path)).sort())
      hash.update(`${name} ${await fingerprintPath(join(path, name))}\n`);
  } else {
    for await (const bytes of createReadStream(path, { highWaterMark: 2 ** 20 })) hash.update(bytes);
  }
  return hash.digest('hex');
}

function getPackageJsonPath(importPath: string): string {
  const packageName = importPath.split('/').slice(0, importPath.startsWith('@') ? 2 : 1);
  return join(REPOSITORY_DIRECTORY, 'node_modules', ...packageName, 'package.json');
}

/**
 * The cache key of a stage. It covers the stage's tree-shaken bundle, so comments and code that the stage does
 * not use leave it unchanged, and the version of each package that the bundle imports.
 */
export async function computeStageKey(modulePath: string, inputPaths: string[]): Promise<string> {
  const { outputFiles, metafile } = await build({
    entryPoints: [modulePath],
    absWorkingDir: REPOSITORY_DIRECTORY,
    bundle: true,
    platform: 'node',
    packages: 'external',
    minifyWhitespace: true,
    metafile: true,
    write: false,
    logLevel: 'silent',
  });
  const packageJsonPaths = Object.values(metafile.outputs)
    .flatMap((output) => output.imports)
    .filter(({ path }) => !isBuiltin(path))
    .map(({ path }) => getPackageJsonPath(path));
  const fingerprints = await Promise.all([...inputPaths, ...new Set(packageJsonPaths)].map(fingerprintPath));
  return computeSha256([outputFiles[0]!.text, ...fingerprints].join('\n'));
}
