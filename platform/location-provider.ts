import * as Location from 'expo-location';
import { BRAND_COLORS } from '@/constants/cairn';
import type { LocationProvider } from '@/core/adapters';
import { normalizeBearing } from '@/core/geo/measure';
import { convertLocation } from './convert-location';
import { LOCATION_TASK_NAME } from './location-task';
import { hideLocationNotification, showLocationNotification } from './notifications';

const UPDATE_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
  // Android's dialog offers network-based positioning, and declining it would fail the watch.
  mayShowUserSettingsDialog: false,
};

const UNKNOWN_HEADING = -1;

export const locationProvider: LocationProvider = {
  async watchPosition(onFix) {
    const subscription = await Location.watchPositionAsync(UPDATE_OPTIONS, (location) => {
      const fix = convertLocation(location, 'foreground');
      if (fix) onFix(fix);
    });
    return () => subscription.remove();
  },

  async watchHeading(onHeading) {
    const subscription = await Location.watchHeadingAsync(({ trueHeading }) => {
      // Android adds Iceland's negative declination without normalizing, so other negative values are valid.
      if (trueHeading !== UNKNOWN_HEADING) onHeading(normalizeBearing(trueHeading));
    });
    return () => subscription.remove();
  },

  async getLastKnownFix() {
    const location = await Location.getLastKnownPositionAsync();
    return location && convertLocation(location, 'foreground');
  },

  async startBackgroundUpdates(notification) {
    await Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, {
      ...UPDATE_OPTIONS,
      // Unlike AutomotiveNavigation, this type does not snap fixes to roads.
      activityType: Location.ActivityType.OtherNavigation,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: notification.title,
        notificationBody: notification.body,
        notificationColor: BRAND_COLORS.background,
        killServiceOnDestroy: false,
      },
    });
    await showLocationNotification(notification);
  },

  async stopBackgroundUpdates() {
    if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME))
      await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
    await hideLocationNotification();
  },
};
