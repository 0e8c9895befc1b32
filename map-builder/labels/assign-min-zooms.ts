import type { Coordinate } from '@/core/geo/lat-lon';
import { MIN_TILE_ZOOM, type LabelSide } from '@/core/map-style/tile-schema';
import { projectToWorld } from '@/map-builder/tiles/tile-address';
import { TILE_WIDTH_PT } from '@/map-builder/tiles/tile-scale';

/** Every candidate that is still unplaced appears at this zoom. */
export const LAST_LABEL_ZOOM = 17;

const GRID_CELL_SIZE_PT = 256;
const MAX_GRID_COLUMNS = 2 ** 20;
/** At the next zoom, a label spans this fraction of the ground distance that it spans now. */
const NEXT_ZOOM_SCALE = 0.5;

/** In points, with y growing southwards. */
export interface LabelBox {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface LabelCandidate {
  coordinate: Coordinate;
  /** The lowest zoom that the candidate's importance justifies. */
  earliestZoom: number;
  /** In order of preference. */
  sides: LabelSide[];
  /** While it is blocked, no candidate of lower priority may take the space that it needs at the next zoom. */
  reservesSpace: boolean;
}

export interface PlacementRules<Candidate> {
  /** Relative to the candidate's coordinate. */
  getBox(candidate: Candidate, side: LabelSide, zoom: number): LabelBox;
  /** The gap that `candidate` needs between its box and that of `neighbor`; null when they may overlap. */
  getGapPt(candidate: Candidate, neighbor: Candidate, zoom: number): number | null;
  maxGapPt: number;
}

interface Placement<Candidate> {
  candidate: Candidate;
  minZoom: number;
  side: LabelSide;
}

/** Negative when the boxes overlap. */
function measureGapPt(first: LabelBox, second: LabelBox): number {
  return Math.max(
    first.left - second.right,
    second.left - first.right,
    first.top - second.bottom,
    second.top - first.bottom,
  );
}

function listCellKeys({ left, top, right, bottom }: LabelBox, marginPt: number): number[] {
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
  private readonly cells = new Map<number, { candidate: Candidate; box: LabelBox }[]>();

  constructor(
    private readonly zoom: number,
    private readonly rules: PlacementRules<Candidate>,
  ) {}

  insertLabel({ candidate, side }: Placement<Candidate>, scale = 1): void {
    const box = this.computeWorldBox(candidate, side, scale);
    for (const key of listCellKeys(box, 0)) {
      if (!this.cells.has(key)) this.cells.set(key, []);
      this.cells.get(key)!.push({ candidate, box });
    }
  }

  hasCollision(candidate: Candidate, side: LabelSide): boolean {
    const box = this.computeWorldBox(candidate, side, 1);
    return listCellKeys(box, this.rules.maxGapPt).some((key) =>
      this.cells.get(key)?.some((neighbor) => {
        const gapPt = measureGapPt(box, neighbor.box);
        if (gapPt >= this.rules.maxGapPt) return false;
        const requiredGapPt = this.rules.getGapPt(candidate, neighbor.candidate, this.zoom);
        return requiredGapPt !== null && gapPt < requiredGapPt;
      }),
    );
  }

  private computeWorldBox(candidate: Candidate, side: LabelSide, scale: number): LabelBox {
    const [worldX, worldY] = projectToWorld(candidate.coordinate);
    const worldWidthPt = TILE_WIDTH_PT * 2 ** this.zoom;
    const { left, top, right, bottom } = this.rules.getBox(candidate, side, this.zoom);
    return {
      left: worldX * worldWidthPt + left * scale,
      top: worldY * worldWidthPt + top * scale,
      right: worldX * worldWidthPt + right * scale,
      bottom: worldY * worldWidthPt + bottom * scale,
    };
  }
}

/**
 * Greedy label selection: each candidate gets the first zoom at which one of its sides has no collision, and keeps
 * that side. A minor name therefore appears early in a sparse area and late in a dense one. `candidates` and the
 * result are in priority order.
 */
export function assignMinZooms<Candidate extends LabelCandidate>(
  candidates: Candidate[],
  rules: PlacementRules<Candidate>,
): Placement<Candidate>[] {
  const placements = candidates.map((candidate) => ({
    candidate,
    minZoom: LAST_LABEL_ZOOM,
    side: candidate.sides[0]!,
  }));
  for (let zoom = MIN_TILE_ZOOM; zoom < LAST_LABEL_ZOOM; zoom++) {
    const grid = new CollisionGrid(zoom, rules);
    for (const placement of placements) if (placement.minZoom < zoom) grid.insertLabel(placement);
    for (const placement of placements) {
      const { candidate } = placement;
      if (placement.minZoom < zoom || zoom < candidate.earliestZoom) continue;
      const freeSide = candidate.sides.find((side) => !grid.hasCollision(candidate, side));
      if (freeSide) {
        placement.minZoom = zoom;
        placement.side = freeSide;
        grid.insertLabel(placement);
      } else if (candidate.reservesSpace) {
        grid.insertLabel(placement, NEXT_ZOOM_SCALE);
      }
    }
  }
  return placements;
}
