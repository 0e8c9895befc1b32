import { toLatLon } from '@/core/geo/lat-lon';
import { getBearingDeg } from '@/core/geo/measure';
import { getCoordinateAt } from '@/core/geo/measured-line';
import type { GuidingState } from '@/core/navigation/navigation-state';
import type { AppDriver } from './app-driver';

/** Sparse, but within the time after which guidance reports a lost signal. */
const FIX_INTERVAL_S = 10;

export function getGuidingState({ page }: AppDriver) {
  return page.evaluate(() => window.preview.services.navigator.store.getState() as GuidingState);
}

/** The fixes from the current progress to `endM`, at the speed that the router expects of each section. */
function createDriveFixes({ trip: { route, line }, progressM }: GuidingState, endM: number) {
  const getPosition = (distanceM: number) => toLatLon(getCoordinateAt(line, distanceM));
  const fixes = [];
  for (let distanceM = progressM; distanceM < endM;) {
    const section = route.sections.findLast(({ distanceFromStartM }) => distanceFromStartM <= distanceM)!;
    const speedMs = section.distanceM / section.durationS;
    distanceM = Math.min(endM, distanceM + speedMs * FIX_INTERVAL_S);
    const position = getPosition(distanceM);
    fixes.push({ ...position, speedMs, courseDeg: getBearingDeg(getPosition(distanceM - 5), position) });
  }
  return fixes;
}

/** Locks the screen, follows the navigated route to `endM` as one batch of background fixes, and unlocks it. */
export async function driveWithScreenLocked(app: AppDriver, endM: number) {
  const drive = {
    fixes: createDriveFixes(await getGuidingState(app), endM),
    intervalMs: FIX_INTERVAL_S * 1000,
  };
  await app.setPhoneState({ appState: 'background' });
  await app.page.evaluate(async ({ fixes, intervalMs }) => {
    const { phone, services } = window.preview;
    const { accuracyM, altitudeM, clockOffsetMs } = phone.store.getState();
    const startMs = services.clock.getTimeMs();
    const { lat, lon } = fixes.at(-1)!;
    phone.store.setState({
      position: { lat, lon },
      clockOffsetMs: clockOffsetMs + fixes.length * intervalMs,
    });
    await services.location.receiveFixes(
      fixes.map((fix, index) => ({
        ...fix,
        accuracyM,
        altitudeM,
        altitudeDatum: 'seaLevel',
        timeMs: startMs + (index + 1) * intervalMs,
      })),
    );
  }, drive);
  await app.setPhoneState({ appState: 'active' });
}
