import { describe, expect, test } from '@jest/globals';
import type { Router } from '@/core/routing/route';
import { HIGHLAND_OPTIONS, listRoads, requireRoute } from './route-requests';
import { TOWNS } from './towns';

export const LANDMANNALAUGAR = { lat: 63.9909, lon: -19.0608 };

/** Tests that hold on both the sample and the national map. */
export function describeHighlandTrips(getRouter: () => Router): void {
  describe('Hella → Akureyri in a 4x4', () => {
    const waypoints = [TOWNS.Hella, TOWNS.Akureyri];

    test('uses no F-road unless they are allowed', () => {
      const { sections } = requireRoute(getRouter(), waypoints, { vehicle: '4x4' });
      expect(sections.filter(({ wayType }) => wayType !== 'road')).toEqual([]);
    });

    test('is at least 100 km shorter but slower with F-roads', () => {
      const mainRoute = requireRoute(getRouter(), waypoints, { vehicle: '4x4' });
      const highlandRoute = requireRoute(getRouter(), waypoints, HIGHLAND_OPTIONS);
      expect(highlandRoute.distanceM).toBeLessThan(mainRoute.distanceM - 100_000);
      expect(highlandRoute.durationS).toBeGreaterThan(mainRoute.durationS);
    });

    test('crosses Sprengisandur with F-roads', () => {
      expect(listRoads(requireRoute(getRouter(), waypoints, HIGHLAND_OPTIONS))).toContain('F26');
    });

    test('lists fords with F-roads', () => {
      const { hazards } = requireRoute(getRouter(), waypoints, HIGHLAND_OPTIONS);
      expect(hazards.filter(({ type }) => type === 'ford').length).toBeGreaterThanOrEqual(2);
    });
  });

  describe('Reykjavík → Landmannalaugar → Kirkjubæjarklaustur', () => {
    const waypoints = [TOWNS.Reykjavík, LANDMANNALAUGAR, TOWNS.Kirkjubæjarklaustur];

    test('continues by F208 in a 4x4', () => {
      const roads = listRoads(requireRoute(getRouter(), waypoints, HIGHLAND_OPTIONS));
      expect(roads.join(' ')).toContain('F224 F208 208 1');
    });

    test('lists the ford at Landmannalaugar on the way in and on the way out', () => {
      const { hazards } = requireRoute(getRouter(), waypoints, HIGHLAND_OPTIONS);
      expect(hazards.filter(({ name }) => name === 'Námskvísl')).toHaveLength(2);
    });

    test('tells a car that the via point takes a 4x4 on F-roads', () => {
      expect(requireRoute(getRouter(), waypoints).warnings).toContainEqual(
        expect.objectContaining({ waypointIndex: 1, requiredOptions: { vehicle: '4x4', allowFRoads: true } }),
      );
    });
  });

  test('Reykjavík → Höfn stays on road 1 with F-roads allowed', () => {
    const { sections } = requireRoute(getRouter(), [TOWNS.Reykjavík, TOWNS.Höfn], HIGHLAND_OPTIONS);
    expect(
      sections.filter(({ distanceM }) => distanceM > 10_000).map(({ roadNumber }) => roadNumber),
    ).toEqual(['1']);
  });
}
