import { act, render } from '@testing-library/react-native';
import { delay } from 'es-toolkit';
import { App } from '@/app/App';
import { createServices } from '@/core/services';
import type { Settings } from '@/core/settings/settings';
import { createFakeMapView } from '@/test/fakes/fake-map-view';
import { createTestAdapters } from './test-adapters';

/** The tab navigator updates its state from a timer shortly after it has mounted. */
const TAB_TRANSITION_MS = 100;

interface RenderAppOptions {
  environment?: ReturnType<typeof createTestAdapters>;
  settings?: Partial<Settings>;
  /** Runs on the restored services before the first render. */
  prepareServices?(services: ReturnType<typeof createServices>): Promise<void> | void;
}

/** Mounts the whole app on test adapters. Query it through Testing Library's `screen`. */
export async function renderApp({
  environment = createTestAdapters(),
  settings = {},
  prepareServices,
}: RenderAppOptions = {}) {
  const services = createServices(environment.adapters);
  environment.phone.defineLocationTask(services.location.receiveFixes);
  await services.restored;
  await services.settings.updateSettings(settings);
  await prepareServices?.(services);

  const map = createFakeMapView();
  const terrainMap = createFakeMapView();
  render(
    <App services={services} mapRenderers={{ MapView: map.MapView, TerrainMapView: terrainMap.MapView }} />,
  );
  await act(() => services.restored);
  await act(() => delay(TAB_TRANSITION_MS));
  return { ...environment, services, map, terrainMap };
}
