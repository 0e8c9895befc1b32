import { decodePolyline, encodePolyline } from '@/core/geo/encoded-polyline';
import { createThumbnailPath } from '@/core/geo/line-thumbnail';
import type { Services } from '@/core/services';
import type { UserDatabase } from '@/core/user-database/user-database';
import type { PlanDraft, RoutePlan } from './route-plan';

type PlanColumns = Pick<
  RoutePlan,
  'id' | 'name' | 'createdAtMs' | 'vehicle' | 'distanceM' | 'durationS' | 'ascentM' | 'descentM'
>;
type PlanDetails = Omit<RoutePlan, keyof PlanColumns | 'geometry'>;

export async function savePlan(
  { userDatabase, crypto, clock }: Pick<Services, 'userDatabase' | 'crypto' | 'clock'>,
  draft: PlanDraft,
): Promise<RoutePlan> {
  const plan = { ...draft, id: crypto.createUuid(), createdAtMs: clock.getTimeMs() };
  const { id, name, createdAtMs, vehicle, distanceM, durationS, ascentM, descentM, geometry, ...details } =
    plan;
  await userDatabase.runStatement(
    `INSERT INTO route_plans (id, name, created_at_ms, vehicle, distance_m, duration_s, ascent_m, descent_m,
       thumbnail_path, polyline, details_json)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      id,
      name,
      createdAtMs,
      vehicle,
      distanceM,
      durationS,
      ascentM,
      descentM,
      createThumbnailPath([geometry]),
      encodePolyline(geometry),
      JSON.stringify(details),
    ],
  );
  return plan;
}

export async function getPlan(database: UserDatabase, planId: string): Promise<RoutePlan | null> {
  const [row] = await database.queryRows<PlanColumns & { polyline: string; detailsJson: string }>(
    `SELECT id, name, created_at_ms AS createdAtMs, vehicle, distance_m AS distanceM, duration_s AS durationS,
       ascent_m AS ascentM, descent_m AS descentM, polyline, details_json AS detailsJson
     FROM route_plans WHERE id = ?`,
    [planId],
  );
  if (!row) return null;
  const { polyline, detailsJson, ...columns } = row;
  return { ...columns, ...(JSON.parse(detailsJson) as PlanDetails), geometry: decodePolyline(polyline) };
}
