const HORIZONTAL_SPEED_M_PER_S = 4000 / 3600;
const ASCENT_SPEED_M_PER_S = 300 / 3600;
const DESCENT_SPEED_M_PER_S = 500 / 3600;

interface WalkingEffort {
  distanceM: number;
  ascentM: number;
  descentM: number;
}

/** DIN 33466, without breaks: the longer of the horizontal and vertical times plus half of the shorter. */
export function computeWalkingTimeS({ distanceM, ascentM, descentM }: WalkingEffort): number {
  const horizontalS = distanceM / HORIZONTAL_SPEED_M_PER_S;
  const verticalS = ascentM / ASCENT_SPEED_M_PER_S + descentM / DESCENT_SPEED_M_PER_S;
  return Math.max(horizontalS, verticalS) + Math.min(horizontalS, verticalS) / 2;
}
