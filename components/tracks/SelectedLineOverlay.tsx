import { useMemo } from 'react';
import { useStore } from 'zustand';
import { createSelectionOverlay } from '@/core/tracks/line-overlay';
import { useMapOverlay } from '@/hooks/use-map-overlay';
import { useServices } from '@/hooks/use-services';
import { useTheme } from '@/hooks/use-theme';

export function SelectedLineOverlay(): null {
  const themeName = useTheme().name;
  const segments = useStore(useServices().lineSelection.store, ({ line }) => line?.segments ?? null);
  useMapOverlay(
    useMemo(() => segments && createSelectionOverlay(segments, themeName), [segments, themeName]),
  );
  return null;
}
