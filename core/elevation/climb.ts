/** Running ascent and descent, counted between the turning points of a series of heights. */
export interface Climb {
  ascentM: number;
  descentM: number;
  trend: 'level' | 'rising' | 'falling';
  /** The extremes since the last counted height, or since the start while the trend is level. */
  lowM: number;
  highM: number;
}

/** Heights from a terrain model vary by about this much where a line runs beside the true path. */
const TERRAIN_THRESHOLD_M = 5;

export function startClimb(elevationM: number): Climb {
  return { ascentM: 0, descentM: 0, trend: 'level', lowM: elevationM, highM: elevationM };
}

/** Hysteresis: a reversal counts, in full, only after it reaches `thresholdM`. */
export function advanceClimb(climb: Climb, elevationM: number, thresholdM: number): Climb {
  const { ascentM, descentM, trend, lowM, highM } = climb;
  const riseM = elevationM - (trend === 'rising' ? highM : lowM);
  const fallM = (trend === 'falling' ? lowM : highM) - elevationM;
  if (riseM >= (trend === 'rising' ? 0 : thresholdM))
    return { ascentM: ascentM + riseM, descentM, trend: 'rising', lowM: elevationM, highM: elevationM };
  if (fallM >= (trend === 'falling' ? 0 : thresholdM))
    return { ascentM, descentM: descentM + fallM, trend: 'falling', lowM: elevationM, highM: elevationM };
  return { ascentM, descentM, trend, lowM: Math.min(lowM, elevationM), highM: Math.max(highM, elevationM) };
}

/** Whole metres of ascent and descent along heights sampled from a terrain model. */
export function computeClimb(elevationsM: number[]): Pick<Climb, 'ascentM' | 'descentM'> {
  const { ascentM, descentM } = elevationsM.reduce(
    (climb, elevationM) => advanceClimb(climb, elevationM, TERRAIN_THRESHOLD_M),
    startClimb(elevationsM[0] ?? 0),
  );
  return { ascentM: Math.round(ascentM), descentM: Math.round(descentM) };
}
