import type { LocationObject } from 'expo-location';
import { defineTask } from 'expo-task-manager';
import type { Services } from '@/core/services';
import { convertLocation } from './convert-location';

export const LOCATION_TASK_NAME = 'varda-location';

/** Must run at module level: the system can start the task in a process where React never mounts. */
export function defineLocationTask({ location, restored }: Pick<Services, 'location' | 'restored'>): void {
  defineTask<{ locations?: LocationObject[] } | null>(LOCATION_TASK_NAME, async ({ data }) => {
    await restored;
    // An error event has no locations. The recorder and the navigator report the absence of fixes themselves.
    const fixes = (data?.locations ?? []).map((locationObject) => convertLocation(locationObject, 'task'));
    await location.receiveFixes(fixes.filter((fix) => fix !== null));
  });
}
