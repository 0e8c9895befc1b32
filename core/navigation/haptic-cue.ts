import type { HapticType } from '@/core/adapters';
import { getWarnedHazards } from './guidance';
import type { NavigationState } from './navigation-state';

/** The haptic for a state transition. A warning takes precedence over a turn. */
export function getHapticCue(previous: NavigationState, state: NavigationState): HapticType | null {
  if (state.status === 'arrived') return previous.status === 'guiding' ? 'success' : null;
  if (state.status !== 'guiding') return null;

  const previousHazards = previous.status === 'guiding' ? getWarnedHazards(previous) : [];
  if (getWarnedHazards(state).some((hazard) => !previousHazards.includes(hazard))) return 'warning';
  if (previous.status !== 'guiding') return null;

  const isNewRoute = state.trip !== previous.trip;
  if (isNewRoute && state.lastReroute?.reason === 'roadStatus') return 'warning';
  // Re-routes repeat while the user is away from every way, so only one that they are on is announced.
  if (isNewRoute) return state.offRoute ? null : 'success';
  return state.announcedManeuverIndex > previous.announcedManeuverIndex ? 'success' : null;
}
