import type { Unsubscribe } from '@/core/adapters';
import type { Fix } from '@/core/location/fix';
import type { Services } from '@/core/services';
import { STRINGS } from '@/locales';
import type { Recording } from './recording';

export type SubscriptionDependencies = Pick<Services, 'location' | 'settings' | 'device'>;

interface RecordingSubscription {
  /** Null when no track is open. */
  setStatus(status: Recording['status'] | null): void;
}

/** Above navigation's, so that the single notification says that a track is being recorded. */
const NOTIFICATION_PRIORITY = 2;

/** Holds the location subscription and the wake lock that the recorder's status requires. */
export function createRecordingSubscription(
  { location, settings, device }: SubscriptionDependencies,
  onFixes: (fixes: Fix[]) => Promise<void>,
): RecordingSubscription {
  let status: Recording['status'] | null = null;
  let unsubscribe: Unsubscribe | null = null;
  let releaseWakeLock: Unsubscribe | null = null;

  /** A paused recording still listens in the foreground, for late fixes from before the pause. */
  function renewSubscription(): void {
    const unsubscribePrevious = unsubscribe;
    const { notification } = STRINGS[settings.getLanguage()].tracks.recording;
    const background = status === 'recording' ? { notification, priority: NOTIFICATION_PRIORITY } : undefined;
    unsubscribe = status && location.subscribe({ onFixes, background });
    unsubscribePrevious?.();
  }

  /** Without background updates, the screen's timeout would end the recording. */
  function updateWakeLock(): void {
    if (status === 'recording' && !location.store.getState().isBackgroundActive) {
      releaseWakeLock ??= device.acquireWakeLock('recording');
    } else {
      releaseWakeLock?.();
      releaseWakeLock = null;
    }
  }

  settings.store.subscribe(renewSubscription);
  location.store.subscribe(updateWakeLock);

  return {
    setStatus(nextStatus) {
      if (nextStatus === status) return;
      status = nextStatus;
      renewSubscription();
      updateWakeLock();
    },
  };
}
