import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { selectPlannedRoute } from '@/core/planner/planner-state';
import { usePlannerState } from '@/hooks/use-planner';
import { useServices } from '@/hooks/use-services';
import { useStrings } from '@/hooks/use-strings';
import { RouteCards } from './RouteCards';
import { SavedPlanNotice } from './SavedPlanNotice';
import { SheetToggleButton } from './SheetToggleButton';

/** What the collapsed sheet shows of a route. */
export function RouteSummary(): ReactElement | null {
  const services = useServices();
  const strings = useStrings().planner;
  const result = usePlannerState((state) => state.result);
  const plannedRoute = usePlannerState(selectPlannedRoute);
  const savedPlan = usePlannerState((state) => state.savedPlan);
  const isComputing = usePlannerState((state) => state.isComputing);
  if (result.status !== 'found' || !plannedRoute) return null;

  const startNavigation = (): void => {
    services.navigator.startNavigation(plannedRoute);
    services.planner.closePlanner();
  };

  return (
    <>
      <RouteCards primary={result.primary} mainRoad={result.mainRoad} />
      <ButtonRow>
        <Button
          label={strings.navigate}
          icon="navigation-variant"
          isBusy={isComputing}
          onPress={startNavigation}
        />
        <SheetToggleButton />
      </ButtonRow>
      {savedPlan && <SavedPlanNotice savedPlan={savedPlan} route={plannedRoute.route} />}
    </>
  );
}
