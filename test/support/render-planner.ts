import { expect, jest } from '@jest/globals';
import { act, waitFor } from '@testing-library/react-native';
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
    async prepareServices({ packages, mapData }) {
      await packages.startDownload('base');
      jest.spyOn(mapData.router, 'load').mockResolvedValue(router);
    },
  });

  /** Waits for the camera fit that follows the edit, whose timer would otherwise fire outside `act`. */
  async function editPlan(applyEdit: () => Promise<void> | void) {
    const moveCount = app.map.cameraMoves.length;
    await applyEdit();
    await waitFor(() => expect(app.map.cameraMoves.slice(moveCount).at(-1)).toHaveProperty('bounds'));
  }

  await editPlan(() => {
    act(() => app.services.planner.routeFrom(START));
    act(() => app.services.planner.routeTo(DESTINATION));
  });
  return { ...app, router, editPlan };
}
