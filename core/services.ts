import type { Adapters } from './adapters';
import { createConditionsService, type ConditionsService } from './conditions/conditions-service';
import { createGpsClock, type GpsClock } from './location/gps-clock';
import { createLocationService, type LocationService } from './location/location-service';
import { createMapData, type MapData } from './map-data';
import { createMapController, type MapController } from './map/map-controller';
import { createNavigator, type Navigator } from './navigation/navigator';
import { holdWakeLockDuringDownloads } from './packages/download-wake-lock';
import { createPackageManager, type PackageManager } from './packages/package-manager';
import { createPlanner, type Planner } from './planner/planner';
import { createSettingsService, type SettingsService } from './settings/settings';
import { createRecorder, type Recorder } from './tracks/recorder';
import { createLineSelection, type LineSelection } from './tracks/line-selection';
import { createUserDatabase, type UserDatabase } from './user-database/user-database';

/** The app's long-lived objects. They exist outside React, so that they also run in the background task. */
export interface Services extends Adapters {
  settings: SettingsService;
  location: LocationService;
  /** Also replaces the adapters' `clock`, so that fixes and the current time are comparable. */
  gpsClock: GpsClock;
  packages: PackageManager;
  mapData: MapData;
  mapController: MapController;
  userDatabase: UserDatabase;
  conditions: ConditionsService;
  recorder: Recorder;
  planner: Planner;
  navigator: Navigator;
  lineSelection: LineSelection;
  /** Resolves when stored state has been read. A service that fails to restore does not block the others. */
  restored: Promise<void>;
}

export function createServices(adapters: Adapters): Services {
  const packages = createPackageManager(adapters);
  holdWakeLockDuringDownloads(packages, adapters.device);
  const location = createLocationService(adapters);
  const gpsClock = createGpsClock(adapters.clock, location);
  const shared = {
    ...adapters,
    clock: gpsClock,
    gpsClock,
    location,
    packages,
    settings: createSettingsService(adapters),
    mapData: createMapData(adapters, packages),
    mapController: createMapController(adapters),
    userDatabase: createUserDatabase(adapters),
  };
  const conditions = createConditionsService(shared);
  const recorder = createRecorder(shared);
  const planner = createPlanner({ ...shared, conditions });
  const navigator = createNavigator({ ...shared, conditions });
  const lineSelection = createLineSelection(shared);

  async function restoreState(): Promise<void> {
    // Location is last: it stops a surviving background task unless the recorder has subscribed again.
    const phases = [
      [shared.settings, packages, shared.mapController],
      [recorder, conditions, planner, navigator, lineSelection],
      [location],
    ];
    for (const phase of phases) await Promise.allSettled(phase.map((service) => service.restoreState()));
  }

  return { ...shared, conditions, recorder, planner, navigator, lineSelection, restored: restoreState() };
}
