import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import type { LatLon } from '@/core/geo/lat-lon';
import { getDistanceM } from '@/core/geo/measure';
import { foldName } from '@/core/places/fold-name';
import type { PlaceIndex } from '@/core/places/place';

const KEYBOARD_ROWS = ['qwertyuiop', 'asdfghjkl', 'zxcvbnm'];

interface ExpectedPosition extends LatLon {
  toleranceKm: number;
}

interface WellKnownPlace extends ExpectedPosition {
  name: string;
  declinedName: string;
}

export interface SearchCase {
  query: string;
  expected: ExpectedPosition;
}

function readFixtureRows<Row>(fileName: string): Row[] {
  const text = readFileSync(join(__dirname, '../fixtures', fileName));
  return parse(text, { columns: true, comment: '#', cast: true }) as Row[];
}

export function readWellKnownPlaces(): WellKnownPlace[] {
  return readFixtureRows('well-known-places.csv');
}

/** Every second case is held out: do not change ranking rules in response to those. */
export function readMixedCases(): SearchCase[] {
  const rows = readFixtureRows<ExpectedPosition & { query: string }>('mixed-queries.csv');
  return rows.map(({ query, ...expected }) => ({ query: foldName(query), expected }));
}

function getAdjacentLetter(letter: string): string {
  const row = KEYBOARD_ROWS.find((letters) => letters.includes(letter)) ?? 'ae';
  return row[row.indexOf(letter) + 1] ?? row.at(-2)!;
}

/** Gives each text one seeded deletion, transposition, substitution or insertion, at any position. */
export function addTypos(texts: string[], seed: number): string[] {
  const choices = fc.sample(fc.noBias(fc.tuple(fc.nat(3), fc.nat(1000))), { seed, numRuns: texts.length });
  return texts.map((text, textIndex) => {
    const [editType, position] = choices[textIndex]!;
    const index = position % Math.max(1, text.length - 1);
    const [letter = '', nextLetter = ''] = text.slice(index);
    const replacements = [
      nextLetter,
      nextLetter + letter,
      getAdjacentLetter(letter) + nextLetter,
      letter + getAdjacentLetter(letter) + nextLetter,
    ];
    return text.slice(0, index) + replacements[editType] + text.slice(index + 2);
  });
}

/** The cases whose expected place is not among the first `resultCount` results. */
export async function listMissedCases(
  placeIndex: PlaceIndex,
  cases: SearchCase[],
  { resultCount, proximity }: { resultCount: number; proximity?: LatLon },
): Promise<SearchCase[]> {
  const missedCases: SearchCase[] = [];
  for (const { query, expected } of cases) {
    const places = (await placeIndex.searchPlaces(query, { proximity })).slice(0, resultCount);
    if (!places.some((place) => getDistanceM(place, expected) <= expected.toleranceKm * 1000))
      missedCases.push({ query, expected });
  }
  return missedCases;
}
