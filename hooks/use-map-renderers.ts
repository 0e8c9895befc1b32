import { createContext, use, type ComponentType, type RefAttributes } from 'react';
import type { MapViewHandle, MapViewProps } from '@/core/map/map-view';

export type MapViewComponent = ComponentType<MapViewProps & RefAttributes<MapViewHandle>>;

export interface MapRenderers {
  MapView: MapViewComponent;
  /** Renders styles that have `terrain` and `sky`, which MapLibre Native does not support. */
  TerrainMapView: MapViewComponent;
}

export const MapRenderersContext = createContext<MapRenderers | null>(null);

export function useMapRenderers(): MapRenderers {
  const renderers = use(MapRenderersContext);
  if (!renderers) throw new Error('useMapRenderers requires an enclosing MapRenderersContext');
  return renderers;
}
