import { group, sort } from 'd3-array';
import { foldName } from '@/core/places/fold-name';
import { createLineIndex, type LineIndex } from '@/map-builder/geometry/line-index';
import { computeGapM, createLineShape, type Shape } from '@/map-builder/geometry/shapes';
import { computeNearFraction, isLoop, TRAIL_SOURCES, type TrailLine } from './trail-line';

/** Allows for a GPS recording of the same path. */
const OVERLAP_RADIUS_M = 50;
const MIN_DUPLICATE_FRACTION = 0.85;
const MIN_NAMESAKE_FRACTION = 0.5;
/** A line that touches a namesake, and has less than this fraction of its length, is a side branch. */
const MAX_BRANCH_FRACTION = 0.25;
/** Lines of one name that are farther apart are different trails. */
const MAX_SECTION_GAP_M = 5000;

interface IndexedLine {
  line: TrailLine;
  foldedName: string;
  shape: Shape;
  index: LineIndex<TrailLine>;
}

function indexLine(line: TrailLine): IndexedLine {
  return {
    line: { ...line },
    foldedName: foldName(line.name),
    shape: createLineShape(line.coordinates),
    index: createLineIndex([line]),
  };
}

function isDuplicate(candidate: IndexedLine, original: IndexedLine): boolean {
  if (computeGapM(candidate.shape, original.shape) > OVERLAP_RADIUS_M) return false;
  const coveredFraction = computeNearFraction(candidate.line, original.index, OVERLAP_RADIUS_M);
  // Computed only when needed, because `original` can be far longer than `candidate`.
  const computeCoveringFraction = (): number =>
    computeNearFraction(original.line, candidate.index, OVERLAP_RADIUS_M);
  if (candidate.foldedName !== original.foldedName)
    return coveredFraction >= MIN_DUPLICATE_FRACTION && computeCoveringFraction() >= MIN_DUPLICATE_FRACTION;
  const isBranch =
    coveredFraction > 0 && candidate.line.distanceM < original.line.distanceM * MAX_BRANCH_FRACTION;
  return isBranch || Math.max(coveredFraction, computeCoveringFraction()) >= MIN_NAMESAKE_FRACTION;
}

function markSections(namesakes: IndexedLine[]): TrailLine[] {
  return namesakes.map(({ line, shape }) => {
    const hasOtherSection = namesakes.some(
      (other) =>
        other.line !== line && !isLoop(other.line) && computeGapM(shape, other.shape) <= MAX_SECTION_GAP_M,
    );
    const isSection = hasOtherSection && line.source !== 'file' && !isLoop(line);
    return { ...line, isPartial: line.isPartial || isSection };
  });
}

/** Keeps one line of each set of duplicates, and marks neighbouring lines of one name as partial. */
export function mergeDuplicates(lines: TrailLine[]): TrailLine[] {
  const candidates = sort(
    lines,
    ({ source }) => TRAIL_SOURCES.indexOf(source),
    ({ distanceM }) => -distanceM,
  );
  const originals: IndexedLine[] = [];
  for (const candidate of candidates.map(indexLine)) {
    const original = originals.find((other) => isDuplicate(candidate, other));
    if (!original) originals.push(candidate);
    else if (original.foldedName !== candidate.foldedName)
      original.line.otherNames = [...new Set([...original.line.otherNames, candidate.line.name])];
  }
  return [...group(originals, ({ foldedName }) => foldedName).values()].flatMap(markSections);
}
