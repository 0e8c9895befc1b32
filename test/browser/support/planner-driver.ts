import { expect } from '@playwright/test';
import type { Waypoint } from '@/core/planner/waypoints';
import type { RouteOptions } from '@/core/routing/route';
import type { AppDriver } from './app-driver';

export const HELLA = { label: 'Hella', lat: 63.8355, lon: -20.3987 };
export const AKUREYRI = { label: 'Akureyri', lat: 65.6826, lon: -18.0907 };
export const LANDMANNALAUGAR = { label: 'Landmannalaugar', lat: 63.9906, lon: -19.0611 };

/** The planner's first route, once it has been computed. */
export async function getPlannedRoute({ page }: AppDriver) {
  const handle = await page.waitForFunction(() => {
    const { result, isComputing } = window.preview.services.planner.store.getState();
    return !isComputing && result.status === 'found' ? result.primary.route : null;
  });
  return (await handle.jsonValue())!;
}

/** Fills the planner without going through search. */
export async function openPlannedRoute(
  app: AppDriver,
  waypoints: Waypoint[],
  options: Partial<RouteOptions> = {},
) {
  await app.page.evaluate(
    (inputs) => {
      const { planner } = window.preview.services;
      planner.editWaypoints({ type: 'clear' });
      planner.routeFrom(inputs.waypoints[0]!);
      planner.routeTo(inputs.waypoints.at(-1)!);
      for (const waypoint of inputs.waypoints.slice(1, -1))
        planner.editWaypoints({ type: 'addVia', waypoint });
      planner.updateOptions(inputs.options);
    },
    { waypoints, options },
  );
  await expect(app.page.getByRole('button', { name: 'Navigate' })).toBeEnabled();
  return getPlannedRoute(app);
}

export async function searchWaypoint(app: AppDriver, buttonName: string | RegExp, placeName: string) {
  await app.pressButton(buttonName);
  await app.page.getByRole('textbox').fill(placeName);
  await app.page
    .getByRole('button', { name: new RegExp(`^${placeName}`) })
    .first()
    .click();
}
