import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';

export const ROOT_DIRECTORY = resolve(__dirname, '..');
export const BUILD_DIRECTORY = join(ROOT_DIRECTORY, 'build');

/** Real data that is not in the repository: national sources, provider recordings and GPS tracks. */
export const REFERENCE_DATA_DIRECTORY = resolve(ROOT_DIRECTORY, '../shared');

export interface MapDirectories {
  sourcesDirectory: string;
  hostDirectory: string;
}

export const SAMPLE_MAP: MapDirectories = {
  sourcesDirectory: join(ROOT_DIRECTORY, 'dev/sample-sources'),
  hostDirectory: join(BUILD_DIRECTORY, 'maps/sample'),
};

/** VARDA_SOURCES, else the output of `npm run map:fetch`, else the reference data. */
function findNationalSources(): string {
  if (process.env.VARDA_SOURCES) return resolve(process.env.VARDA_SOURCES);
  const fetchedDirectory = join(BUILD_DIRECTORY, 'sources');
  return existsSync(join(fetchedDirectory, 'sources.json'))
    ? fetchedDirectory
    : join(REFERENCE_DATA_DIRECTORY, 'iceland');
}

export const NATIONAL_MAP: MapDirectories = {
  sourcesDirectory: findNationalSources(),
  hostDirectory: join(BUILD_DIRECTORY, 'maps/national'),
};
