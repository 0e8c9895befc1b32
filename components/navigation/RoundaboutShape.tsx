import { clamp } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

const CENTER = 24;
const RADIUS = 8;
const ANGLE_STEP_DEG = 45;
/** At a larger angle, the exit's arrowhead would overlap the entry. */
const MAX_ANGLE_DEG = 135;
const STRAIGHT_EXIT_PATH = 'M24 16V2.5M18 8.5l6-6 6 6';

/** An anticlockwise roundabout in a 48 × 48 box, entered from below. `angleDeg` is positive to the right. */
export function RoundaboutShape({ angleDeg }: { angleDeg: number }): ReactElement {
  const exitDeg = clamp(
    Math.round(angleDeg / ANGLE_STEP_DEG) * ANGLE_STEP_DEG,
    -MAX_ANGLE_DEG,
    MAX_ANGLE_DEG,
  );
  const exitRad = (exitDeg * Math.PI) / 180;
  const exitX = CENTER + RADIUS * Math.sin(exitRad);
  const exitY = CENTER - RADIUS * Math.cos(exitRad);
  const largeArcFlag = exitDeg < 0 ? 1 : 0;
  return (
    <>
      <Circle cx={CENTER} cy={CENTER} r={RADIUS} opacity={0.35} />
      <Path
        d={`M${CENTER} 45V${CENTER + RADIUS}A${RADIUS} ${RADIUS} 0 ${largeArcFlag} 0 ${exitX} ${exitY}`}
      />
      <Path d={STRAIGHT_EXIT_PATH} transform={`rotate(${exitDeg} ${CENTER} ${CENTER})`} />
    </>
  );
}
