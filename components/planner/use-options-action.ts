import type { ButtonAction } from '@/components/ui/Button';
import type { RouteOptions } from '@/core/routing/route';
import { useServices } from '@/hooks/use-services';
import { useStrings } from '@/hooks/use-strings';

/** Returns a function that creates the button for the router's `requiredOptions`. */
export function useOptionsAction(): (changes: Partial<RouteOptions>) => ButtonAction {
  const { planner } = useServices();
  const { optionChanges, toggles } = useStrings().planner;
  return (changes) => {
    const labels = [
      changes.vehicle === '4x4' && optionChanges.switchTo4x4,
      changes.vehicle === 'foot' && optionChanges.goOnFoot,
      changes.allowFRoads && toggles.allowFRoads,
      changes.allowTracks && toggles.allowTracks,
      changes.avoidFords === false && optionChanges.allowFords,
    ];
    return { label: labels.filter(Boolean).join(' · '), onPress: () => planner.updateOptions(changes) };
  };
}
