import type { Coordinate } from '@/core/geo/lat-lon';
import { MIN_TILE_ZOOM } from '@/core/map-style/tile-schema';
import { projectToWorld } from '@/map-builder/tiles/tile-address';

/** Every candidate that has found no room by this zoom appears at it. */
export const LAST_LABEL_ZOOM = 17;

/** A tile is drawn between 512 and 1024 pt wide. Below this size the renderer resolves the few collisions. */
const TILE_SIZE_PT = 640;
const GRID_CELL_SIZE_PT = 256;
const MAX_GRID_COLUMNS = 2 ** 20;

export interface LabelCandidate {
  coordinate: Coordinate;
  /** The lowest zoom that the candidate's importance justifies. */
  earliestZoom: number;
  widthPt: number;
  heightPt: number;
  /** From `coordinate` to the centre of the label. */
  offsetPt?: { x: number; y: number };
}

export interface SpacingRule<Candidate> {
  /** The gap that `candidate` needs between its box and that of `neighbor`; null when it may cover it. */
  getGapPt(candidate: Candidate, neighbor: Candidate, zoom: number): number | null;
  maxGapPt: number;
}

/** In points from the north-west corner of the world. */
interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

function computeBox({ coordinate, widthPt, heightPt, offsetPt }: LabelCandidate, zoom: number): Box {
  const [worldX, worldY] = projectToWorld(coordinate);
  const worldSizePt = TILE_SIZE_PT * 2 ** zoom;
  const left = worldX * worldSizePt + (offsetPt?.x ?? 0) - widthPt / 2;
  const top = worldY * worldSizePt + (offsetPt?.y ?? 0) - heightPt / 2;
  return { left, top, right: left + widthPt, bottom: top + heightPt };
}

/** Negative when the boxes overlap. */
function measureGapPt(first: Box, second: Box): number {
  return Math.max(
    first.left - second.right,
    second.left - first.right,
    first.top - second.bottom,
    second.top - first.bottom,
  );
}

function listCellKeys({ left, top, right, bottom }: Box, marginPt: number): number[] {
  const keys: number[] = [];
  const firstColumn = Math.floor((left - marginPt) / GRID_CELL_SIZE_PT);
  const firstRow = Math.floor((top - marginPt) / GRID_CELL_SIZE_PT);
  for (let row = firstRow; row * GRID_CELL_SIZE_PT <= bottom + marginPt; row++) {
    for (let column = firstColumn; column * GRID_CELL_SIZE_PT <= right + marginPt; column++)
      keys.push(row * MAX_GRID_COLUMNS + column);
  }
  return keys;
}

/** A spatial hash of the labels that are visible at one zoom. */
class CollisionGrid<Candidate extends LabelCandidate> {
  private readonly cells = new Map<number, { candidate: Candidate; box: Box }[]>();

  constructor(
    private readonly zoom: number,
    private readonly rule: SpacingRule<Candidate>,
  ) {}

  insertLabel(candidate: Candidate): void {
    const box = computeBox(candidate, this.zoom);
    for (const key of listCellKeys(box, 0)) {
      if (!this.cells.has(key)) this.cells.set(key, []);
      this.cells.get(key)!.push({ candidate, box });
    }
  }

  hasRoom(candidate: Candidate): boolean {
    const box = computeBox(candidate, this.zoom);
    return listCellKeys(box, this.rule.maxGapPt).every((key) =>
      (this.cells.get(key) ?? []).every((neighbor) => {
        const requiredGapPt = this.rule.getGapPt(candidate, neighbor.candidate, this.zoom);
        return requiredGapPt === null || measureGapPt(box, neighbor.box) >= requiredGapPt;
      }),
    );
  }
}

/**
 * Greedy label selection: each candidate gets the first zoom at which it has room, and stays from there on.
 * A minor name therefore appears early in empty country and late in a town. `candidates` are in priority order.
 */
export function assignMinZooms<Candidate extends LabelCandidate>(
  candidates: Candidate[],
  rule: SpacingRule<Candidate>,
): Map<Candidate, number> {
  const minZooms = new Map(candidates.map((candidate) => [candidate, LAST_LABEL_ZOOM]));
  for (let zoom = MIN_TILE_ZOOM; zoom < LAST_LABEL_ZOOM; zoom++) {
    const grid = new CollisionGrid(zoom, rule);
    for (const [candidate, minZoom] of minZooms) if (minZoom < zoom) grid.insertLabel(candidate);
    for (const [candidate, minZoom] of minZooms) {
      if (minZoom < zoom || zoom < candidate.earliestZoom || !grid.hasRoom(candidate)) continue;
      grid.insertLabel(candidate);
      minZooms.set(candidate, zoom);
    }
  }
  return minZooms;
}
