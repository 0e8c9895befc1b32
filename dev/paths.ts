import { join, resolve } from 'node:path';

export const ROOT_DIRECTORY = resolve(__dirname, '..');
export const BUILD_DIRECTORY = join(ROOT_DIRECTORY, 'build');
export const PREVIEW_EXPORT_DIRECTORY = join(ROOT_DIRECTORY, 'dev/dist');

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

export const NATIONAL_MAP: MapDirectories = {
  sourcesDirectory: resolve(process.env.VARDA_SOURCES ?? join(REFERENCE_DATA_DIRECTORY, 'iceland')),
  hostDirectory: join(BUILD_DIRECTORY, 'maps/national'),
};
