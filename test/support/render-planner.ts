import { expect, jest } from '@jest/globals';
import { waitFor } from '@testing-library/react-native';
import type { Route, RouteRequest } from '@/core/routing/route';
import { GRANTED_PERMISSIONS, type PhoneInputs } from '@/dev/fakes/fake-phone';
import { FakeMapHost } from '@/test/fakes/fake-map-host';
import { FakeRouter } from '@/test/fakes/fake-router';
import { completeBaseFiles } from './placeholder-map';
import { renderApp } from './render-app';
import { createWaypoint } from './synthetic-route';
import { createTestAdapters } from './test-adapters';

export const START = createWaypoint('Hvolsvöllur', 0);
const DESTINATION = createWaypoint('Básar', 9000);

/** Mounts the app with the planner open on a fake route of 9 km east from `START`. */
export async function renderPlanner(
  getRouteFields: (request: RouteRequest) => Partial<Route> = () => ({}),
  permissions: PhoneInputs['permissions'] = GRANTED_PERMISSIONS,
) {
  const router = new FakeRouter();
  router.createResult = (route, request) => ({
    status: 'found',
    route: { ...route, ...getRouteFields(request) },
  });
  const host = new FakeMapHost();
  host.publishPackage('base', completeBaseFiles());
  const environment = createTestAdapters({ phone: { permissions } });
  environment.adapters.http = host.createHttpClient(environment.adapters.fileSystem, 0);

  const app = await renderApp({
    environment,
    async prepareServices({ packages, mapData, planner }) {
      await packages.startDownload('base');
      jest.spyOn(mapData.router, 'load').mockResolvedValue(router);
      planner.routeFrom(START);
      planner.routeTo(DESTINATION);
      await planner.recomputeRoute();
    },
  });
  await waitFor(() => expect(app.map.cameraMoves.at(-1)).toHaveProperty('bounds'));
  return { ...app, router };
}
