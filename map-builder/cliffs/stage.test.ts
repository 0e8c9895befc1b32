import { DETAILED_FILES } from '@/core/packages/package-files';
import {
  createLocalRectangle,
  getLocalCoordinate,
  NO_DATA,
  writeSyntheticDem,
} from '@/test/support/synthetic-sources';
import { readTracedLines, runTracingStage, type TracedLine } from '@/test/support/traced-lines';
import { runStage } from './stage';

/** The terrain is a row of north-south landforms. Each constant is a landform's easting in metres. */
const SEA_CLIFF_M = -700;
const SCREE_M = -500;
const EAST_FACING_WALL_M = -300;
const HUT_M = -150;
const MAPPED_WALL_M = 0;
const ICEFALL_M = 200;
const STEEP_FACE_M = 400;

/** The DEM's own edges are drops to sea level, so only lines between these northings count. */
const HALF_LENGTH_M = 600;

let lines: TracedLine[];

function getRampM(eastM: number, centerM: number, halfWidthM: number, slopeDeg: number) {
  return (
    (Math.max(-halfWidthM, Math.min(halfWidthM, eastM - centerM)) + halfWidthM) *
    Math.tan((slopeDeg * Math.PI) / 180)
  );
}

function getHeightM(eastM: number, northM: number) {
  if (eastM < SEA_CLIFF_M) return NO_DATA;
  const isOnHut = eastM > HUT_M - 4 && eastM < HUT_M + 4 && northM > -5 && northM < 5;
  return (
    60 +
    getRampM(eastM, SCREE_M, 100, 37) +
    (eastM > EAST_FACING_WALL_M ? -25 : 0) +
    (isOnHut ? 6 : 0) +
    (eastM > MAPPED_WALL_M ? 40 : 0) +
    (eastM > ICEFALL_M ? 40 : 0) +
    getRampM(eastM, STEEP_FACE_M, 20, 70)
  );
}

/** The northward length of each segment within `marginM` of an easting. */
function listNorthwardStepsM(eastM: number, marginM: number) {
  const clampNorthing = (northM: number) => Math.max(-HALF_LENGTH_M, Math.min(HALF_LENGTH_M, northM));
  return lines
    .flatMap(({ points }) => points.slice(1).map((end, index) => ({ start: points[index], end })))
    .filter(
      ({ start, end }) => Math.abs(start.eastM - eastM) <= marginM && Math.abs(end.eastM - eastM) <= marginM,
    )
    .map(({ start, end }) => clampNorthing(end.northM) - clampNorthing(start.northM))
    .filter((stepM) => stepM !== 0);
}

/** 1 for one line along the whole landform that runs north, so that its right is east; −1 when it runs south. */
function countNorthwardLines(eastM: number, marginM: number) {
  const totalM = listNorthwardStepsM(eastM, marginM).reduce((sumM, stepM) => sumM + stepM, 0);
  return Math.round(totalM / (2 * HALF_LENGTH_M));
}

beforeAll(async () => {
  const mappedLine = [
    getLocalCoordinate(MAPPED_WALL_M + 8, 800),
    getLocalCoordinate(MAPPED_WALL_M + 8, -800),
  ];
  const archivePath = await runTracingStage(runStage, {
    sourcesDirectory: await writeSyntheticDem({ cellSizeM: 2, widthM: 1500 }, getHeightM),
    surfaces: [
      ['land', createLocalRectangle(SEA_CLIFF_M, -750, 750, 750)],
      ['glaciers', createLocalRectangle(ICEFALL_M - 50, -800, ICEFALL_M + 50, 800)],
      ['cliffs', { type: 'LineString', coordinates: mappedLine }],
    ],
    fileName: DETAILED_FILES.cliffTiles,
  });
  lines = await readTracedLines(archivePath);
});

test('a wall is one line within 3 m of it, with the downhill side on its right', () => {
  expect(countNorthwardLines(EAST_FACING_WALL_M, 3)).toBe(1);
});

test('a sea cliff has the sea on its right', () => {
  expect(countNorthwardLines(SEA_CLIFF_M, 3)).toBe(-1);
});

test('an even rock face is one line along its upper half', () => {
  expect(countNorthwardLines(STEEP_FACE_M + 10, 10)).toBe(-1);
  expect(listNorthwardStepsM(STEEP_FACE_M - 20, 20)).toEqual([]);
});

test('a mapped cliff replaces the traced wall beside it', () => {
  expect(countNorthwardLines(MAPPED_WALL_M + 8, 1)).toBe(-1);
  expect(listNorthwardStepsM(MAPPED_WALL_M, 5)).toEqual([]);
});

test.each([
  ['a scree slope', SCREE_M, 150],
  ['a hut', HUT_M, 50],
  ['an icefall', ICEFALL_M, 50],
])('%s is not a cliff', (_, eastM, marginM) => {
  expect(listNorthwardStepsM(eastM, marginM)).toEqual([]);
});
