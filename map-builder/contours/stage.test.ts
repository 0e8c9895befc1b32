import { BASE_FILES } from '@/core/packages/package-files';
import { createLocalRectangle, writeSyntheticDem } from '@/test/support/synthetic-sources';
import { readTracedLines, runTracingStage, type TracedLine } from '@/test/support/traced-lines';
import { runStage } from './stage';

const SUMMIT_M = 565;
const PLAIN_M = 100;
const COAST_NORTH_M = 3000;
const LAKE_EAST_SHORE_M = -2000;
const GLACIER_WEST_EDGE_M = 1000;
/** A straight edge in Web Mercator bows by a few metres in the Icelandic projection. */
const TOLERANCE_M = 6;

let archivePath: string;
let lines: TracedLine[];

function getConeHeightM(eastM: number, northM: number) {
  return Math.max(PLAIN_M, SUMMIT_M - Math.hypot(eastM, northM) / 10);
}

function listDistinctValues(tracedLines: TracedLine[], property: string) {
  return [...new Set(tracedLines.map((line) => Number(line.properties[property])))].sort(
    (first, second) => first - second,
  );
}

function listEastings(tracedLines: TracedLine[]) {
  return tracedLines.flatMap((line) => line.points.map((point) => point.eastM));
}

beforeAll(async () => {
  const lake = createLocalRectangle(-5500, -5500, LAKE_EAST_SHORE_M, 5500);
  archivePath = await runTracingStage(runStage, {
    sourcesDirectory: await writeSyntheticDem({ cellSizeM: 100, widthM: 14_000 }, getConeHeightM),
    surfaces: [
      ['land', createLocalRectangle(-5400, -6000, 6000, COAST_NORTH_M)],
      // Mapped twice, as lakes sometimes are.
      ['water', lake],
      ['water', lake],
      ['glaciers', createLocalRectangle(GLACIER_WEST_EDGE_M, -6500, 6500, 6500)],
    ],
    fileName: BASE_FILES.contourTiles,
  });
  lines = await readTracedLines(archivePath);
});

test('each contour lies at its height', () => {
  const errorsM = lines.flatMap(({ properties, points }) =>
    points.map(({ eastM, northM }) =>
      Math.abs(getConeHeightM(eastM, northM) - Number(properties.elevationM)),
    ),
  );
  expect(Math.max(...errorsM)).toBeLessThan(1.5);
});

test('the highest zoom has every 10 m, and none on a plain at exactly a contour height', () => {
  expect(listDistinctValues(lines, 'elevationM')).toEqual(
    Array.from({ length: 45 }, (_, index) => 110 + 10 * index),
  );
});

test.each([
  [300, 100],
  [320, 20],
  [330, 10],
])('the %d m contour belongs to the %d m interval', (elevationM, intervalM) => {
  const contours = lines.filter((line) => line.properties.elevationM === elevationM);
  expect(listDistinctValues(contours, 'intervalM')).toEqual([intervalM]);
});

test('the lowest zoom has only index contours', async () => {
  expect(listDistinctValues(await readTracedLines(archivePath, 9), 'elevationM')).toEqual([
    200, 300, 400, 500,
  ]);
});

test('contours end at the coast', () => {
  const northingsM = lines.flatMap((line) => line.points.map((point) => point.northM));
  expect(Math.abs(Math.max(...northingsM) - COAST_NORTH_M)).toBeLessThan(TOLERANCE_M);
});

test("contours end at a lake's shore", () => {
  expect(Math.abs(Math.min(...listEastings(lines)) - LAKE_EAST_SHORE_M)).toBeLessThan(TOLERANCE_M);
});

test("contours are flagged as ice from the glacier's edge on", () => {
  const iceEastingsM = listEastings(lines.filter((line) => line.properties.isOnIce));
  const groundEastingsM = listEastings(lines.filter((line) => !line.properties.isOnIce));
  expect(Math.abs(Math.min(...iceEastingsM) - GLACIER_WEST_EDGE_M)).toBeLessThan(TOLERANCE_M);
  expect(Math.abs(Math.max(...groundEastingsM) - GLACIER_WEST_EDGE_M)).toBeLessThan(TOLERANCE_M);
});
