import { toSearchKey } from './search-key';

/** Short keys allow fewer edits, because almost any edit turns them into another name. */
export function getMaxEditCount(key: string): number {
  if (key.length < 3 || /\d/.test(key)) return 0;
  if (key.length < 7) return 1;
  return key.length < 13 ? 2 : 3;
}

/** The keys that one deletion or transposition turns `key` into. */
export function listDeletionsAndTranspositions(key: string): string[] {
  return [...key].flatMap((letter, index) => {
    const head = key.slice(0, index);
    const tail = key.slice(index + 1);
    // Deleting a letter can bring two equal letters together, which a key holds as one.
    const deletion = tail[0] === key[index - 1] ? head + tail.slice(1) : head + tail;
    return tail ? [deletion, toSearchKey(head + tail[0] + letter + tail.slice(1))] : deletion;
  });
}

/** Maps each proper prefix of `key` to the remaining suffix. */
export function getSuffixesByPrefix(key: string): Record<string, string> {
  return Object.fromEntries([...key].map((_, index) => [key.slice(0, index), key.slice(index)]));
}

/** The three-letter substrings of `key`, in order. The first one marks the start of the key. */
export function listTrigrams(key: string): string[] {
  const markedKey = `^${key}`;
  return Array.from({ length: key.length - 1 }, (_, index) => markedKey.slice(index, index + 3));
}

interface EditDistances {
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
