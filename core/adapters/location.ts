import type { LatLon } from '@/core/geo/lat-lon';
import type { Unsubscribe } from './device';

/** A fix as the operating system reports it. */
export interface RawFix extends LatLon {
  timeMs: number;
  accuracyM: number | null;
  altitudeM: number | null;
  altitudeDatum: 'ellipsoid' | 'seaLevel';
  speedMs: number | null;
  courseDeg: number | null;
}

export interface NotificationContent {
  title: string;
  body: string;
}

export interface LocationProvider {
  /** Foreground fixes at 1 s. */
  watchPosition(onFix: (fix: RawFix) => void): Promise<Unsubscribe>;
  /** Compass headings in degrees clockwise from true north. */
  watchHeading(onHeading: (headingDeg: number) => void): Promise<Unsubscribe>;
  getLastKnownFix(): Promise<RawFix | null>;
  /**
   * Starts the background task, which passes its fixes to `LocationService.receiveFixes` with the screen on
   * or off, and shows exactly one notification. A second call replaces the notification's content.
   */
  startBackgroundUpdates(notification: NotificationContent): Promise<void>;
  /** Does nothing when the task is not running. */
  stopBackgroundUpdates(): Promise<void>;
}

export type PermissionName = 'foregroundLocation' | 'backgroundLocation' | 'notifications';
/** Only `foregroundLocation` can be `approximate`: fixes arrive, but are off by kilometres. */
export type PermissionStatus = 'granted' | 'approximate' | 'denied' | 'undetermined';

/** `foregroundLocation` is also denied while the device's location services are off. */
export interface Permissions {
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openSystemSettings(): Promise<void>;
}
