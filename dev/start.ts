import type { ChildProcess } from 'node:child_process';
import { existsSync } from 'node:fs';
import { constants, setPriority } from 'node:os';
import { join } from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { CATALOG_PATH } from '@/core/packages/catalog';
import { SOURCE_FILES } from '@/map-builder/sources/source-files';
import { NATIONAL_MAP, SAMPLE_MAP } from './paths';
import { DEFAULT_PORTS } from './ports';
import { spawnExpo, spawnMapBuild, waitForSuccess } from './run-tool';
import { startMapServer } from './servers/map-server';
import { startMockProviderServer } from './servers/provider-server';

const PREVIEW_URL = `http://localhost:${DEFAULT_PORTS.preview}`;

function stopOnExit(child: ChildProcess): ChildProcess {
  process.on('exit', () => child.kill());
  return child;
}

function exitWithError(error: Error): never {
  console.error(error.message);
  process.exit(1);
}

/** Requests the bundle once, so that the printed URL opens without waiting for Metro. */
async function waitUntilBundled(): Promise<void> {
  let response: Response | null = null;
  while (!response?.ok) {
    await delay(300);
    response = await fetch(PREVIEW_URL).catch(() => null);
  }
  const bundlePath = /<script src="([^"]+)"/.exec(await response.text())?.[1];
  await (await fetch(`${PREVIEW_URL}${bundlePath}`)).arrayBuffer();
}

async function startPreview(): Promise<void> {
  const expoArguments = ['start', 'dev', '--web', '--localhost', '--port', String(DEFAULT_PORTS.preview)];
  waitForSuccess(stopOnExit(spawnExpo(expoArguments, { stdio: ['ignore', 'ignore', 'inherit'] }))).catch(
    exitWithError,
  );
  const bundled = waitUntilBundled();

  const isNationalMapBuilt = existsSync(join(NATIONAL_MAP.hostDirectory, CATALOG_PATH));
  const hasNationalSources = existsSync(join(NATIONAL_MAP.sourcesDirectory, SOURCE_FILES.manifest));
  if (process.env.VARDA_SOURCES && !hasNationalSources)
    throw new Error(
      `VARDA_SOURCES is ${NATIONAL_MAP.sourcesDirectory}, which has no ${SOURCE_FILES.manifest}`,
    );
  if (!isNationalMapBuilt) await waitForSuccess(stopOnExit(spawnMapBuild(SAMPLE_MAP)));

  const { hostDirectory } = isNationalMapBuilt ? NATIONAL_MAP : SAMPLE_MAP;
  const { sourcesDirectory } = isNationalMapBuilt && hasNationalSources ? NATIONAL_MAP : SAMPLE_MAP;
  const mapServer = await startMapServer({ hostDirectory, port: DEFAULT_PORTS.mapServer });
  const providerServer = await startMockProviderServer({
    sourcesDirectory,
    port: DEFAULT_PORTS.providerServer,
  });
  console.log('Bundling the app…');
  await bundled;
  console.log(
    `\nServing the ${isNationalMapBuilt ? 'whole-country' : 'sample'} map. Open ${PREVIEW_URL}/preview.html\n`,
  );
  if (!hasNationalSources) return;

  console.log(`Building the whole-country map from ${NATIONAL_MAP.sourcesDirectory} in the background.`);
  const build = stopOnExit(spawnMapBuild(NATIONAL_MAP));
  setPriority(build.pid!, constants.priority.PRIORITY_LOW);
  try {
    await waitForSuccess(build);
  } catch {
    return console.error('The whole-country build failed. The current map is still served.');
  }
  mapServer.setHostDirectory(NATIONAL_MAP.hostDirectory);
  if (sourcesDirectory !== NATIONAL_MAP.sourcesDirectory) {
    await providerServer.close();
    await startMockProviderServer({
      sourcesDirectory: NATIONAL_MAP.sourcesDirectory,
      port: DEFAULT_PORTS.providerServer,
    });
  }
  console.log(
    'Serving the whole-country map. If another is installed, Settings offers this one as an update.',
  );
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit());
startPreview().catch(exitWithError);
