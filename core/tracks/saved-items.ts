import type { ShareRequest } from '@/core/adapters';
import { deleteExports, exportPlan, exportTrack } from '@/core/gpx/gpx-export';
import { getPlan } from '@/core/plans/plan-repository';
import type { RoutePlan } from '@/core/plans/route-plan';
import type { Vehicle } from '@/core/routing/route';
import type { Services } from '@/core/services';
import type { UserDatabase } from '@/core/user-database/user-database';
import type { SelectedLine } from './line-selection';
import { getTrackSegments } from './track-repository';

/** A saved track or plan as the list shows it. */
export interface SavedItem {
  type: 'track' | 'plan';
  id: string;
  name: string;
  /** When a track started, or when a plan was saved. */
  timeMs: number;
  distanceM: number;
  durationS: number;
  ascentM: number | null;
  /** Null for a track. */
  vehicle: Vehicle | null;
  thumbnailPath: string;
}

export type SavedItemReference = Pick<SavedItem, 'type' | 'id' | 'name'>;

const TABLE_NAMES = { track: 'tracks', plan: 'route_plans' } as const;

/** Newest first. */
export function listSavedItems(database: UserDatabase): Promise<SavedItem[]> {
  return database.queryRows<SavedItem>(
    `SELECT 'track' AS type, id, name, started_at_ms AS timeMs, distance_m AS distanceM, duration_s AS durationS,
       gain_m AS ascentM, NULL AS vehicle, thumbnail_path AS thumbnailPath
     FROM tracks WHERE state = 'saved'
     UNION ALL
     SELECT 'plan', id, name, created_at_ms, distance_m, duration_s, ascent_m, vehicle, thumbnail_path
     FROM route_plans
     ORDER BY timeMs DESC`,
  );
}

async function requirePlan(database: UserDatabase, planId: string): Promise<RoutePlan> {
  const plan = await getPlan(database, planId);
  if (!plan) throw new Error(`No plan has id ${planId}`);
  return plan;
}

export async function getSavedItemLine(
  database: UserDatabase,
  { type, id, name, distanceM }: SavedItem,
): Promise<SelectedLine> {
  const segments =
    type === 'track' ? await getTrackSegments(database, id) : [(await requirePlan(database, id)).geometry];
  return { type, id, name, distanceM, segments };
}

export async function exportSavedItem(
  services: Pick<Services, 'userDatabase' | 'fileSystem' | 'settings'>,
  item: SavedItemReference,
): Promise<ShareRequest> {
  if (item.type === 'track') return exportTrack(services, item);
  return exportPlan(services, await requirePlan(services.userDatabase, item.id));
}

export async function renameSavedItem(
  { userDatabase, lineSelection }: Pick<Services, 'userDatabase' | 'lineSelection'>,
  { type, id }: SavedItemReference,
  name: string,
): Promise<void> {
  await userDatabase.runStatement(`UPDATE ${TABLE_NAMES[type]} SET name = ? WHERE id = ?`, [name, id]);
  const { line } = lineSelection.store.getState();
  if (line?.id === id) await lineSelection.selectLine({ ...line, name });
}

/** Deletes the copies first, so that a kill half-way leaves none without its original. Points go by cascade. */
export async function deleteSavedItem(
  {
    userDatabase,
    lineSelection,
    fileSystem,
  }: Pick<Services, 'userDatabase' | 'lineSelection' | 'fileSystem'>,
  { type, id }: SavedItemReference,
): Promise<void> {
  await deleteExports(fileSystem);
  if (lineSelection.store.getState().line?.id === id) await lineSelection.selectLine(null);
  await userDatabase.runStatement(`DELETE FROM ${TABLE_NAMES[type]} WHERE id = ?`, [id]);
}
