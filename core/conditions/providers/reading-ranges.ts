export interface ReadingRange {
  min: number;
  max: number;
}

/** A value outside its physically possible range is a sensor fault or a sentinel, and is parsed as null. */
export const READING_RANGES = {
  tempC: { min: -60, max: 50 },
  windMs: { min: 0, max: 100 },
  gustMs: { min: 0, max: 120 },
  windDirDeg: { min: 0, max: 360 },
  precipMm: { min: 0, max: 500 },
  cloudPct: { min: 0, max: 100 },
} satisfies Record<string, ReadingRange>;
