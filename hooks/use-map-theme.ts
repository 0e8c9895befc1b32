import { useStore } from 'zustand';
import { getSolarTheme } from '@/core/map/solar-theme';
import type { MapTheme } from '@/core/map/map-view';
import { useCurrentTime } from './use-current-time';
import { useServices } from './use-services';
import { useSetting } from './use-settings';

export function useMapTheme(): MapTheme {
  const nightMode = useSetting('nightMode');
  const timeMs = useCurrentTime(60_000);
  return useStore(useServices().location.store, ({ fix }) =>
    nightMode === 'auto' ? getSolarTheme(timeMs, fix) : nightMode,
  );
}
