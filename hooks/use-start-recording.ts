import { useState } from 'react';
import type { PermissionName } from '@/core/adapters';
import { isPreciseLocationRefused } from '@/core/location/location-permission';
import { DatabaseOpenError } from '@/core/user-database/user-database';
import { useIsNavigating } from './use-navigator';
import { useServices } from './use-services';
import { useStrings } from './use-strings';
import { useToast } from './use-toast';

type StartPrompt =
  | { type: 'explanation'; permissionNames: PermissionName[] }
  | { type: 'locationOff' }
  | { type: 'databaseError'; error: DatabaseOpenError };

interface StartRecordingFlow {
  prompt: StartPrompt | null;
  closePrompt(): void;
  /** Starts at once, unless the system is about to prompt and the reasons must be shown first. */
  requestStart(): void;
  /** Requests foreground location and `permissionNames`, then starts unless location is off. */
  startWithPermissions(permissionNames: PermissionName[]): void;
}

/** Background location is last, because Android leaves the app to ask for it. */
const PERMISSION_NAMES: PermissionName[] = ['foregroundLocation', 'notifications', 'backgroundLocation'];

export function useStartRecording(): StartRecordingFlow {
  const { location, recorder, mapController, device } = useServices();
  const { common } = useStrings();
  const showToast = useToast();
  const isNavigating = useIsNavigating();
  const [prompt, setPrompt] = useState<StartPrompt | null>(null);

  async function startRecording(permissionNames: PermissionName[]): Promise<void> {
    if ((await location.requestPermission('foregroundLocation')) !== 'granted')
      return setPrompt({ type: 'locationOff' });
    for (const name of permissionNames) {
      if (location.store.getState().permissions[name] !== 'granted') await location.requestPermission(name);
    }
    await recorder.startRecording();
    if (!isNavigating && mapController.store.getState().followMode === 'off') mapController.startFollowing();
    device.playHaptic('success');
  }

  function startWithPermissions(permissionNames: PermissionName[]): void {
    setPrompt(null);
    startRecording(permissionNames).catch((error) =>
      error instanceof DatabaseOpenError
        ? setPrompt({ type: 'databaseError', error })
        : showToast(common.saveFailed),
    );
  }

  function requestStart(): void {
    const { permissions } = location.store.getState();
    const permissionNames = PERMISSION_NAMES.filter((name) => permissions[name] !== 'granted');
    const willPrompt =
      !isPreciseLocationRefused(permissions.foregroundLocation) &&
      Object.values(permissions).includes('undetermined');
    if (willPrompt) setPrompt({ type: 'explanation', permissionNames });
    else startWithPermissions([]);
  }

  return { prompt, closePrompt: () => setPrompt(null), requestStart, startWithPermissions };
}
