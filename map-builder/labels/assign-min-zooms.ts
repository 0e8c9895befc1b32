import type { Coordinate } from '@/core/geo/lat-lon';
import { MIN_TILE_ZOOM } from '@/core/map-style/tile-schema';
import { projectToWorld } from '@/map-builder/tiles/tile-address';

/** Every candidate that has found no room by this zoom appears at it. */
export const LAST_LABEL_ZOOM = 17;

const TILE_SIZE_PT = 512;
const GRID_CELL_SIZE_PT = 256;

export interface LabelCandidate {
  coordinate: Coordinate;
  /** The lowest zoom that the candidate's importance justifies. */
  earliestZoom: number;
  /** The box that the label occupies on the screen, centred on `coordinate`. */
  widthPt: number;
  heightPt: number;
}

interface ProjectedCandidate<Candidate> {
  candidate: Candidate;
  worldPoint: [x: number, y: number];
}

export interface SpacingRule<Candidate> {
  /** The gap that `candidate` needs between its box and that of `neighbour`; null when it may cover it. */
  getGapPt(candidate: Candidate, neighbour: Candidate, zoom: number): number | null;
  maxGapPt: number;
}

/** A spatial hash of the labels that are visible at one zoom. */
class CollisionGrid<Candidate extends LabelCandidate> {
  private readonly cells = new Map<number, ProjectedCandidate<Candidate>[]>();
  private readonly worldSizePt: number;

  constructor(
    private readonly zoom: number,
    private readonly rule: SpacingRule<Candidate>,
  ) {
    this.worldSizePt = TILE_SIZE_PT * 2 ** zoom;
  }

  insertLabel(label: ProjectedCandidate<Candidate>): void {
    for (const key of this.listCellKeys(label, 0)) {
      if (!this.cells.has(key)) this.cells.set(key, []);
      this.cells.get(key)!.push(label);
    }
  }

  hasRoom(label: ProjectedCandidate<Candidate>): boolean {
    return this.listCellKeys(label, this.rule.maxGapPt).every(
      (key) => !this.cells.get(key)?.some((neighbour) => this.isTooClose(label, neighbour)),
    );
  }

  private isTooClose(
    label: ProjectedCandidate<Candidate>,
    neighbour: ProjectedCandidate<Candidate>,
  ): boolean {
    const gapPt = this.rule.getGapPt(label.candidate, neighbour.candidate, this.zoom);
    if (gapPt === null) return false;
    const distanceXPt = Math.abs(label.worldPoint[0] - neighbour.worldPoint[0]) * this.worldSizePt;
    const distanceYPt = Math.abs(label.worldPoint[1] - neighbour.worldPoint[1]) * this.worldSizePt;
    return (
      distanceXPt < (label.candidate.widthPt + neighbour.candidate.widthPt) / 2 + gapPt &&
      distanceYPt < (label.candidate.heightPt + neighbour.candidate.heightPt) / 2 + gapPt
    );
  }

  private listCellKeys({ candidate, worldPoint }: ProjectedCandidate<Candidate>, marginPt: number): number[] {
    const columnCount = this.worldSizePt / GRID_CELL_SIZE_PT;
    const centerColumn = worldPoint[0] * columnCount;
    const centerRow = worldPoint[1] * columnCount;
    const columnRadius = (candidate.widthPt / 2 + marginPt) / GRID_CELL_SIZE_PT;
    const rowRadius = (candidate.heightPt / 2 + marginPt) / GRID_CELL_SIZE_PT;
    const keys: number[] = [];
    for (let row = Math.floor(centerRow - rowRadius); row <= centerRow + rowRadius; row++) {
      for (
        let column = Math.floor(centerColumn - columnRadius);
        column <= centerColumn + columnRadius;
        column++
      )
        keys.push(row * columnCount + column);
    }
    return keys;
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
  const labels = candidates.map((candidate) => ({
    candidate,
    worldPoint: projectToWorld(candidate.coordinate),
  }));
  const minZooms = new Map(candidates.map((candidate) => [candidate, LAST_LABEL_ZOOM]));
  const hiddenLabels = new Set(labels);
  const visibleLabels: typeof labels = [];
  for (let zoom = MIN_TILE_ZOOM; zoom < LAST_LABEL_ZOOM; zoom++) {
    const grid = new CollisionGrid(zoom, rule);
    for (const label of visibleLabels) grid.insertLabel(label);
    for (const label of hiddenLabels) {
      if (zoom < label.candidate.earliestZoom || !grid.hasRoom(label)) continue;
      grid.insertLabel(label);
      hiddenLabels.delete(label);
      visibleLabels.push(label);
      minZooms.set(label.candidate, zoom);
    }
  }
  return minZooms;
}
