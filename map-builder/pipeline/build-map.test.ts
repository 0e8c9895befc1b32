import {
  appendFileSync,
  cpSync,
  existsSync,
  mkdirSync,
  readFileSync,
  rmSync,
  truncateSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { CATALOG_PATH, getChunkPath, type CatalogEntry } from '@/core/packages/catalog';
import { SAMPLE_MAP } from '@/dev/paths';
import { createTemporaryDirectory } from '@/test/support/temporary-directory';
import { buildMap, type BuildOptions } from './build-map';
import { PREVIOUS_CATALOG_PATH } from './host-directory';

let options: BuildOptions;
let assetPath: string;

/** `body` is the source of the stage's function. It can use `fs` and `context`. */
function writeStageModule(name: string, body: string) {
  mkdirSync(join(options.modulesDirectory, name), { recursive: true });
  const source = `import * as fs from 'node:fs';\nexport async function runStage(context) { ${body}\n return {}; }`;
  writeFileSync(join(options.modulesDirectory, name, 'stage.ts'), source);
}

function writeGraphStage(content: string, extraSource = '') {
  writeStageModule(
    'graph',
    `fs.writeFileSync(context.outputDirectory + '/routing.graph', '${content}'); ${extraSource}`,
  );
}

/** The stage writes its process id to the returned path, then never returns to its event loop. */
function writeBlockingStage(name: string) {
  const path = join(options.modulesDirectory, 'process-id');
  writeStageModule(
    name,
    `fs.writeFileSync(${JSON.stringify(path)}, String(process.pid)); Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0);`,
  );
  return path;
}

async function waitForProcessId(path: string) {
  while (!existsSync(path) || readFileSync(path).length === 0) await delay(20);
  return Number(readFileSync(path, 'utf8'));
}

/** Builds, and returns the names of the stages that did not come from the cache. */
async function listExecutedStages() {
  const lines: string[] = [];
  await buildMap({ ...options, log: (line) => lines.push(line) });
  return lines.flatMap((line) => /(\w+): [\d.]+ s$/.exec(line)?.[1] ?? []);
}

function getFirstChunkPath(entry: CatalogEntry) {
  return join(options.outputDirectory, getChunkPath(entry.files[0].chunks[0].sha256));
}

beforeEach(() => {
  const directory = createTemporaryDirectory();
  assetPath = join(directory, 'asset.txt');
  options = {
    stages: [
      { name: 'graph', packageId: 'base', sources: ['osm'], dependencies: [] },
      { name: 'grid', packageId: 'detailed', sources: [], dependencies: ['graph'], assets: [assetPath] },
    ],
    modulesDirectory: join(directory, 'modules'),
    sourcesDirectory: join(directory, 'sources'),
    outputDirectory: join(directory, 'output'),
    cacheDirectory: join(directory, 'cache'),
    signal: new AbortController().signal,
    log() {},
  };
  cpSync(SAMPLE_MAP.sourcesDirectory, options.sourcesDirectory, { recursive: true });
  writeGraphStage('first');
  writeStageModule(
    'grid',
    `fs.copyFileSync(context.dependencyDirectories.graph + '/routing.graph', context.outputDirectory + '/heights.grid');`,
  );
});

describe('publishing', () => {
  test("puts each stage's files in its package", async () => {
    const entries = await buildMap(options);
    expect(
      entries.map((entry) => [entry.id, entry.files[0].name, readFileSync(getFirstChunkPath(entry), 'utf8')]),
    ).toEqual([
      ['base', 'routing.graph', 'first'],
      ['detailed', 'heights.grid', 'first'],
    ]);
  });

  test("states the DEM's true resolution, whatever the manifest says", async () => {
    writeFileSync(
      join(options.sourcesDirectory, 'sources.json'),
      JSON.stringify({ isSample: true, demResolutionM: 2, sources: [] }),
    );
    expect((await buildMap(options))[1].demResolutionM).toBe(500);
  });

  test('keeps the chunks of the current and the previous release only', async () => {
    const chunkPaths: string[] = [];
    for (const content of ['first', 'second', 'third']) {
      writeGraphStage(content);
      chunkPaths.push(getFirstChunkPath((await buildMap(options))[0]));
    }
    expect(chunkPaths.map((path) => existsSync(path))).toEqual([false, true, true]);
  });

  test("keeps the previous release's catalog, also through a build that changes nothing", async () => {
    const expected = await buildMap(options);
    writeGraphStage('second');
    await buildMap(options);
    await buildMap(options);
    const catalog = JSON.parse(readFileSync(join(options.outputDirectory, PREVIOUS_CATALOG_PATH), 'utf8'));
    expect(catalog.packages).toEqual(expected);
  });

  test('repairs a damaged chunk', async () => {
    const chunkPath = getFirstChunkPath((await buildMap(options))[0]);
    writeFileSync(chunkPath, 'worst');
    await buildMap(options);
    expect(readFileSync(chunkPath, 'utf8')).toBe('first');
  });
});

describe('the cache', () => {
  test.each<[string, () => void, string[]]>([
    ['nothing', () => {}, []],
    ['a comment', () => writeGraphStage('first', '// A comment.'), []],
    [
      'a source that no stage declares',
      () => appendFileSync(join(options.sourcesDirectory, 'dem.tif'), '\0'),
      [],
    ],
    [
      'a source, but not the output',
      () => appendFileSync(join(options.sourcesDirectory, 'iceland.osm.pbf'), '\0'),
      ['graph'],
    ],
    ['an asset', () => writeFileSync(assetPath, 'new'), ['grid']],
    ["a stage's code and output", () => writeGraphStage('second'), ['graph', 'grid']],
  ])('reruns only the affected stages after a change of %s', async (_, applyChange, expected) => {
    await buildMap(options);
    applyChange();
    expect(await listExecutedStages()).toEqual(expected);
  });

  test('serves two builds at once', async () => {
    const [first, second] = await Promise.all([
      buildMap(options),
      buildMap({ ...options, outputDirectory: createTemporaryDirectory() }),
    ]);
    expect(second).toEqual(first);
  });
});

describe('a failure', () => {
  test.each<[string, string, (path: string) => void]>([
    ['dem.tif', 'the file does not exist', (path) => rmSync(path)],
    ['iceland.osm.pbf', 'the file is empty', (path) => truncateSync(path, 0)],
    ['stadfangaskra.csv.gz', 'expected a complete gzip file', (path) => truncateSync(path, 5000)],
  ])('names %s and says that %s, and writes no output', async (fileName, reason, damageFile) => {
    damageFile(join(options.sourcesDirectory, fileName));
    await expect(buildMap(options)).rejects.toThrow(`${fileName}: ${reason}`);
    expect(existsSync(options.outputDirectory)).toBe(false);
  });

  test('names every missing source', async () => {
    for (const fileName of ['dem.tif', 'land.geojson.gz']) rmSync(join(options.sourcesDirectory, fileName));
    await expect(buildMap(options)).rejects.toThrow(/dem\.tif: .*\n.*land\.geojson\.gz: /);
  });

  test('of the last stage leaves the published release unchanged', async () => {
    await buildMap(options);
    const expected = readFileSync(join(options.outputDirectory, CATALOG_PATH), 'utf8');
    writeGraphStage('second');
    writeStageModule('grid', `throw new Error('a check failed');`);
    await expect(buildMap(options)).rejects.toThrow('a check failed');
    expect(readFileSync(join(options.outputDirectory, CATALOG_PATH), 'utf8')).toBe(expected);
  });

  test('of one stage stops the others', async () => {
    writeStageModule('graph', `throw new Error('bad input');`);
    writeBlockingStage('grid');
    options.stages[1].dependencies = [];
    await expect(buildMap(options)).rejects.toThrow('bad input');
  });
});

test("aborting the build ends a busy stage's process", async () => {
  const controller = new AbortController();
  const processIdPath = writeBlockingStage('graph');
  const build = buildMap({ ...options, signal: controller.signal });
  const processId = await waitForProcessId(processIdPath);
  controller.abort(new Error('stopped'));
  await expect(build).rejects.toThrow('stopped');
  expect(() => process.kill(processId, 0)).toThrow('ESRCH');
});
