import { createStore } from 'zustand/vanilla';
import type { RawFix } from '@/core/adapters';
import { yieldToEventLoop } from '@/core/async/yield-to-event-loop';
import type { RoadStatusCode, RoadStatusMap } from '@/core/conditions/road-status';
import { createLocationService } from '@/core/location/location-service';
import { createMapController } from '@/core/map/map-controller';
import type { InstalledPackages } from '@/core/packages/installed-package';
import { createSettingsService } from '@/core/settings/settings';
import { createFakePhone, GRANTED_PERMISSIONS, type PhoneInputs } from '@/dev/fakes/fake-phone';
import { FakeRouter } from '@/test/fakes/fake-router';
import { InMemoryKeyValueStore } from '@/test/fakes/in-memory-key-value-store';
import { createStatuses } from './route-requests';
import { START_TIME_MS } from './synthetic-fixes';

/** The status of the only segment of a synthetic route. */
export function createRoadStatuses(status: RoadStatusCode): RoadStatusMap {
  return createStatuses(['1'], { status });
}

/** Runs the event loop for as many turns as a recomputation and its metric preparation take. */
export async function flushEventLoop() {
  for (let turnCount = 0; turnCount < 5; turnCount++) await yieldToEventLoop();
}

/** The dependencies of the planner and the navigator, on a fake phone and a fake router. */
export async function createRoutingHarness(phoneInputs: Partial<PhoneInputs> = {}) {
  const phone = createFakePhone({ permissions: GRANTED_PERMISSIONS, ...phoneInputs });
  let timeMs = START_TIME_MS;
  const adapters = {
    ...phone.adapters,
    keyValueStore: new InMemoryKeyValueStore(),
    clock: { getTimeMs: () => timeMs },
  };
  const router = new FakeRouter();
  const location = createLocationService(adapters);
  phone.defineLocationTask(location.receiveFixes);
  await location.restoreState();

  const dependencies = {
    ...adapters,
    location,
    settings: createSettingsService(adapters),
    mapController: createMapController(adapters),
    conditions: { roadStatuses: createStore<RoadStatusMap | null>(() => null) },
    packages: { installed: createStore<InstalledPackages>(() => ({ base: null, detailed: null })) },
    mapData: {
      router: { getPath: (): string | null => 'routing-graph', load: async () => router },
      placeIndex: { getPath: () => null, load: async () => null },
    },
  };

  async function emitFixes(fixes: RawFix[]) {
    await flushEventLoop();
    for (const fix of fixes) {
      timeMs = Math.max(timeMs, fix.timeMs);
      await phone.emitFix(fix);
    }
    await flushEventLoop();
  }

  return { dependencies, phone, router, emitFixes };
}
