import type { CompassPoint } from '@/core/geo/measure';

type WebcamDirection = CompassPoint | 'down';

const COMPASS_POINTS_BY_NAME = new Map<string, CompassPoint>([
  ['norður', 'N'],
  ['norðaustur', 'NE'],
  ['austur', 'E'],
  ['suðaustur', 'SE'],
  ['suður', 'S'],
  ['suðvestur', 'SW'],
  ['vestur', 'W'],
  ['norðvestur', 'NW'],
]);

/** The last word of `séð til vesturs`, `séð í vestur` or `séð vestur`, without the genitive suffix. */
const DIRECTION_PATTERN = /séð (?:til |í )?(\S+?)s?$/;

/** The provider describes views in Icelandic only. Null for a description such as "towards Selfoss". */
export function parseWebcamDirection(description: string): WebcamDirection | null {
  const text = description.toLowerCase();
  if (text.endsWith('niður á veg')) return 'down';
  return COMPASS_POINTS_BY_NAME.get(DIRECTION_PATTERN.exec(text)?.[1] ?? '') ?? null;
}
