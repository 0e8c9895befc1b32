import type { MeasuredLine } from '@/core/geo/measured-line';
import { getUpcomingManeuver, isOvershootingUTurn } from '@/core/navigation/guidance';
import { getManeuverStop } from '@/core/navigation/trip';
import type { Maneuver } from '@/core/routing/route';
import { useGuidance, useSignalStatus } from './use-navigator';
import { useFormatter, useStrings } from './use-strings';

export type Interruption = 'locationOff' | 'waiting' | 'lost' | 'offRoute';

export type Instruction =
  | { type: Interruption; title: string; text: string }
  | {
      type: 'maneuver';
      title: string;
      text: string;
      maneuver: Maneuver;
      line: MeasuredLine;
      stopLabel: string | null;
      followingManeuver: Maneuver | null;
    };

const IMMEDIATE_DISTANCE_M = 15;
const DISTANCE_STEP_M = 10;

/** The next maneuver in words, or the reason why guidance is interrupted. */
export function useInstruction(): Instruction | null {
  const { common, navigation: strings } = useStrings();
  const { formatDistance } = useFormatter();
  const signalStatus = useSignalStatus();

  function formatRoundedDistance(distanceM: number): string {
    return formatDistance(Math.round(distanceM / DISTANCE_STEP_M) * DISTANCE_STEP_M);
  }

  return useGuidance((state): Instruction => {
    if (signalStatus === 'locationOff')
      return { type: signalStatus, title: strings.paused, text: common.locationOff };
    if (signalStatus !== 'available') return { type: signalStatus, ...strings.signal[signalStatus] };
    if (state.offRoute && !isOvershootingUTurn(state))
      return {
        type: 'offRoute',
        title: strings.offRoute,
        text: strings.offRouteHint(formatRoundedDistance(state.offRoute.distanceM)),
      };

    const { maneuver, distanceM, followingManeuver } = getUpcomingManeuver(state);
    return {
      type: 'maneuver',
      title: distanceM < IMMEDIATE_DISTANCE_M ? strings.now : formatRoundedDistance(distanceM),
      text: maneuver.exitNumber
        ? strings.roundaboutExit(maneuver.exitNumber)
        : strings.maneuvers[maneuver.type],
      stopLabel: getManeuverStop(state.trip, maneuver)?.label ?? null,
      maneuver,
      line: state.trip.line,
      followingManeuver,
    };
  });
}
