import { NATIONAL_MAP, SAMPLE_MAP } from '@/dev/paths';
import { spawnExpo, spawnMapBuild, waitForSuccess } from '@/dev/run-tool';
import { getExportArguments } from './phone-export';

/** Builds what the integration tests inspect: both maps and both phone bundles. */
async function prepareIntegration() {
  for (const map of [SAMPLE_MAP, NATIONAL_MAP]) await waitForSuccess(spawnMapBuild(map));
  for (const platform of ['android', 'ios']) {
    await waitForSuccess(
      spawnExpo(getExportArguments(platform), { env: { EXPO_PUBLIC_MAP_HOST: 'https://maps.example' } }),
    );
  }
}

void prepareIntegration();
