import CheapRuler from 'cheap-ruler';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { toCoordinate, type Coordinate } from '@/core/geo/lat-lon';
import { selectTrip } from '@/core/navigation/navigation-state';
import { getRemainingGeometry } from '@/core/navigation/trip';
import { selectPlannedRoute } from '@/core/planner/planner-state';
import { PanelSection, Select, type PanelProps } from './controls';

const DETOUR_DISTANCE_M = 400;
/** Just outside the distance at which a hazard is announced. */
const HAZARD_APPROACH_M = 1200;

export function DriveSection({ preview: { services, movement, phone } }: PanelProps): ReactElement {
  const trip = useStore(services.navigator.store, selectTrip);
  const plannedRoute = useStore(services.planner.store, selectPlannedRoute);
  const [timeScale, setTimeScale] = useState('1');
  const [isSignalLost, setIsSignalLost] = useState(false);
  const route = (trip ?? plannedRoute)?.route;

  function getProgressM(): number {
    const state = services.navigator.store.getState();
    return state.status === 'guiding' ? state.progressM : 0;
  }

  function followLine(line: Coordinate[]): void {
    if (route)
      movement.followLine(line, { speedMs: route.distanceM / route.durationS, timeScale: Number(timeScale) });
  }

  function driveFrom(progressM: number): void {
    if (route) followLine(trip ? getRemainingGeometry(trip, progressM) : route.geometry);
  }

  function jumpAhead(): void {
    if (!route) return;
    const targetsM = [...route.hazards.map((hazard) => hazard.distanceFromStartM), route.distanceM];
    const approachesM = targetsM.map((targetM) => targetM - HAZARD_APPROACH_M);
    driveFrom(approachesM.find((approachM) => approachM > getProgressM()) ?? getProgressM());
  }

  function leaveRoute(): void {
    const { position } = phone.store.getState();
    if (!position) return;
    const courseDeg = services.location.store.getState().fix?.courseDeg ?? 0;
    const start = toCoordinate(position);
    followLine([
      start,
      new CheapRuler(position.lat, 'meters').destination(start, DETOUR_DISTANCE_M, courseDeg + 90),
    ]);
  }

  function toggleSignal(): void {
    movement.setSignalLost(!isSignalLost);
    setIsSignalLost(!isSignalLost);
  }

  return (
    <PanelSection title="Drive">
      {!route && <p>Plan a route to drive it.</p>}
      <Select
        label="Time scale of the next drive"
        options={['1', '5', '30']}
        value={timeScale}
        onChange={setTimeScale}
      />
      <button disabled={!route} onClick={() => driveFrom(getProgressM())}>
        Drive the route
      </button>
      <button disabled={!trip} onClick={jumpAhead}>
        Jump to the next hazard or the end
      </button>
      <button disabled={!route} onClick={leaveRoute}>
        Leave the route
      </button>
      <button onClick={movement.stopMoving}>Stop driving</button>
      <button onClick={toggleSignal}>{isSignalLost ? 'Regain the signal' : 'Lose the signal'}</button>
    </PanelSection>
  );
}
