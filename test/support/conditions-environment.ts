import { createConditionsService } from '@/core/conditions/conditions-service';
import { createSettingsService } from '@/core/settings/settings';
import { FakeConditionsClient, FIXTURE_TIME_MS } from '@/test/fakes/fake-conditions-client';
import { createTestAdapters } from './test-adapters';

/** A ConditionsService on the fake client, with a clock that is fixed at `FIXTURE_TIME_MS` until it is advanced. */
export async function createConditionsEnvironment() {
  const environment = createTestAdapters();
  const { adapters } = environment;
  let timeMs = FIXTURE_TIME_MS;
  adapters.clock = { getTimeMs: () => timeMs };
  const client = new FakeConditionsClient();
  const settings = createSettingsService(adapters);
  await settings.updateSettings({ disclaimerAccepted: true });
  const createService = () => createConditionsService({ ...adapters, settings }, client);

  return {
    ...environment,
    client,
    settings,
    service: createService(),
    /** A second service on the same storage simulates a restart. */
    createService,
    advanceTime(durationMs: number) {
      timeMs += durationMs;
    },
  };
}
