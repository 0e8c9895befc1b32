import type { CameraOptions, Map as GlMap, MapOptions } from 'maplibre-gl';
import { DEFAULT_MOVE_DURATION_MS, NO_PADDING, toCameraOptions } from '@/core/map/camera';
import type { Camera, CameraMove, MapViewProps } from '@/core/map/map-view';

export function getCamera(map: GlMap): Camera {
  const { lat, lng } = map.getCenter();
  return {
    center: { lat, lon: lng },
    zoom: map.getZoom(),
    bearingDeg: map.getBearing(),
    pitchDeg: map.getPitch(),
  };
}

export function getInitialViewOptions(view: MapViewProps['initialView']): Partial<MapOptions> {
  return 'bounds' in view
    ? { bounds: view.bounds, fitBoundsOptions: { padding: view.padding } }
    : toCameraOptions(view);
}

export function moveCamera(map: GlMap, move: CameraMove): void {
  const options = {
    padding: move.padding ?? NO_PADDING,
    duration: move.durationMs ?? DEFAULT_MOVE_DURATION_MS,
    ...(move.easing === 'linear' && { easing: (progress: number) => progress }),
  };
  if ('bounds' in move) {
    // `fitBounds` adds its padding to the padding that an earlier move left on the map.
    map.setPadding(NO_PADDING);
    map.fitBounds(move.bounds, { ...options, bearing: 0, linear: true });
  } else {
    map.easeTo({ ...options, ...(toCameraOptions(move) satisfies CameraOptions) });
  }
}
