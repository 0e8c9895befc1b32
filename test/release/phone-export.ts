import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { BUILD_DIRECTORY } from '@/dev/paths';

const PHONE_EXPORT_DIRECTORY = join(BUILD_DIRECTORY, 'phone-export');

export function getExportArguments(platform: string) {
  // Bytecode is skipped because Hermes ships no compiler for Linux on Arm.
  return [
    'export',
    '--platform',
    platform,
    '--source-maps',
    '--no-bytecode',
    '--output-dir',
    join(PHONE_EXPORT_DIRECTORY, platform),
  ];
}

export function findExportedFiles(platform: string, suffix: string) {
  const directory = join(PHONE_EXPORT_DIRECTORY, platform);
  const paths = readdirSync(directory, { recursive: true, encoding: 'utf8' });
  return paths.filter((path) => path.endsWith(suffix)).map((path) => join(directory, path));
}

/** The modules of the app's bundle and of the 3D page, as paths from the project root with a leading slash. */
export function listBundledModules(platform: string): string[] {
  return findExportedFiles(platform, '.map').flatMap(
    (path) => JSON.parse(readFileSync(path, 'utf8')).sources,
  );
}
