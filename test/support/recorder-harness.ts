import type { Adapters, RawFix, SqlConnection } from '@/core/adapters';
import { createGpsClock } from '@/core/location/gps-clock';
import { createLocationService } from '@/core/location/location-service';
import { createSettingsService } from '@/core/settings/settings';
import { createLineSelection } from '@/core/tracks/line-selection';
import { createRecorder } from '@/core/tracks/recorder';
import { getRecordingTotals } from '@/core/tracks/recording';
import { createUserDatabase } from '@/core/user-database/user-database';
import { createFakePhone, GRANTED_PERMISSIONS, type PhoneInputs } from '@/dev/fakes/fake-phone';
import { START_TIME_MS } from './synthetic-fixes';
import { createTestAdapters } from './test-adapters';

type Storage = Pick<Adapters, 'sql' | 'fileSystem' | 'keyValueStore'>;

interface LaunchOptions {
  /** The storage of an earlier launch, to simulate a restart. */
  storage?: Storage;
  timeMs?: number;
  /** How far the device's clock is ahead of the fixes' times. */
  clockErrorMs?: number;
  phone?: Partial<PhoneInputs>;
}

/** One process of the app with only the services that tracks use. Its clock follows the emitted fixes. */
export async function launchRecorder({
  storage = createTestAdapters().adapters,
  timeMs = START_TIME_MS,
  clockErrorMs = 0,
  phone: inputs,
}: LaunchOptions = {}) {
  const phone = createFakePhone({ permissions: GRANTED_PERMISSIONS, ...inputs });
  const { sql, fileSystem, keyValueStore } = storage;
  const location = createLocationService(phone.adapters);
  const gpsClock = createGpsClock({ getTimeMs: () => timeMs + clockErrorMs }, location);
  const adapters = { ...phone.adapters, sql, fileSystem, keyValueStore, clock: gpsClock };
  const shared = {
    ...adapters,
    settings: createSettingsService(adapters),
    location,
    gpsClock,
    userDatabase: createUserDatabase(adapters),
  };
  const recorder = createRecorder(shared);
  const lineSelection = createLineSelection(shared);
  phone.defineLocationTask(shared.location.receiveFixes);
  await Promise.allSettled([recorder.restoreState(), lineSelection.restoreState()]);
  await shared.location.restoreState();

  /** Lets the location service apply changes of subscription. */
  function flushPromises(): Promise<void> {
    return new Promise((resolve) => setImmediate(resolve));
  }

  async function emitFixes(fixes: RawFix[]): Promise<void> {
    await flushPromises();
    for (const fix of fixes) {
      timeMs = Math.max(timeMs, fix.timeMs);
      await phone.emitFix(fix);
    }
    await flushPromises();
  }

  /** Records `fixes` as one batch and saves the track. */
  async function saveTrack(name: string, fixes: RawFix[]) {
    timeMs = fixes[0]!.timeMs;
    await recorder.startRecording();
    await shared.location.receiveFixes(fixes);
    timeMs = fixes.at(-1)!.timeMs;
    return { type: 'track', id: await recorder.saveRecording(name), name } as const;
  }

  return {
    ...shared,
    phone,
    recorder,
    lineSelection,
    flushPromises,
    emitFixes,
    saveTrack,
    getTotals: () => getRecordingTotals(recorder.store.getState().recording!, timeMs),
  };
}

/** Calls `onStatement` before each statement on the user database. If it throws, the statement fails. */
export function interceptSql(storage: Storage, onStatement: (statement: string) => void): Storage {
  async function interceptCall<Result>(statement: string, runCall: () => Promise<Result>): Promise<Result> {
    onStatement(statement);
    return runCall();
  }

  async function openUserDatabase(fileName: string): Promise<SqlConnection> {
    const connection = await storage.sql.openUserDatabase(fileName);
    return {
      close: connection.close,
      executeScript: (sql) => interceptCall(sql, () => connection.executeScript(sql)),
      runStatement: (sql, parameters) => interceptCall(sql, () => connection.runStatement(sql, parameters)),
      queryRows: (sql, parameters) => interceptCall(sql, () => connection.queryRows(sql, parameters)),
    };
  }

  return { ...storage, sql: { ...storage.sql, openUserDatabase } };
}
