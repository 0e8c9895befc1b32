import { KEY_ALPHABET } from './search-key';

/** Short keys allow fewer edits, because almost any edit turns them into another name. */
export function getMaxEditCount(key: string): number {
  if (key.length < 3 || /\d/.test(key)) return 0;
  if (key.length < 7) return 1;
  return key.length < 13 ? 2 : 3;
}

/** Every key that is one deletion, transposition, substitution or insertion away from `key`. */
export function listSingleEdits(key: string): string[] {
  const edits: string[] = [];
  for (let index = 0; index <= key.length; index++) {
    const head = key.slice(0, index);
    const tail = key.slice(index);
    const remainder = tail.slice(1);
    if (tail) edits.push(head + remainder);
    if (remainder) edits.push(head + remainder[0] + tail[0] + remainder.slice(1));
    // A letter typed between two equal letters keeps the key from collapsing them.
    if (remainder && remainder[0] === key[index - 1]) edits.push(head + remainder.slice(1));
    for (const letter of KEY_ALPHABET) {
      edits.push(head + letter + tail);
      if (tail) edits.push(head + letter + remainder);
    }
  }
  return edits;
}

/** The three-letter substrings of `key`, in order. The first one marks the start of the key. */
export function listTrigrams(key: string): string[] {
  const markedKey = `^${key}`;
  return Array.from({ length: key.length - 1 }, (_, index) => markedKey.slice(index, index + 3));
}

export interface EditDistances {
  toWhole: number;
  /** The distance to the closest prefix of the target. */
  toPrefix: number;
}

/**
 * Optimal string alignment distances, computed within Ukkonen's diagonal band. A distance above `maxDistance`
 * is reported as `maxDistance + 1`.
 */
export function computeEditDistances(source: string, target: string, maxDistance: number): EditDistances {
  const limit = maxDistance + 1;
  let earlierRow: number[] = [];
  let previousRow: number[] = [];
  for (let column = 0; column <= Math.min(maxDistance, target.length); column++) previousRow.push(column);
  let toPrefix = 0;

  for (let rowIndex = 1; rowIndex <= source.length; rowIndex++) {
    const row = [rowIndex];
    const letter = source[rowIndex - 1];
    const lastColumn = Math.min(target.length, rowIndex + maxDistance);
    toPrefix = rowIndex;
    for (let column = Math.max(1, rowIndex - maxDistance); column <= lastColumn; column++) {
      const isTransposed = letter === target[column - 2] && source[rowIndex - 2] === target[column - 1];
      const distance = Math.min(
        (previousRow[column - 1] ?? limit) + (letter === target[column - 1] ? 0 : 1),
        (previousRow[column] ?? limit) + 1,
        (row[column - 1] ?? limit) + 1,
        isTransposed ? (earlierRow[column - 2] ?? limit) + 1 : limit,
      );
      row[column] = distance;
      if (distance < toPrefix) toPrefix = distance;
    }
    if (toPrefix >= limit) return { toWhole: limit, toPrefix: limit };
    earlierRow = previousRow;
    previousRow = row;
  }
  return { toWhole: Math.min(limit, previousRow[target.length] ?? limit), toPrefix };
}
