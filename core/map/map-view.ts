import type {
  CircleLayerSpecification,
  FillLayerSpecification,
  LineLayerSpecification,
  StyleSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { Feature, FeatureCollection } from 'geojson';
import type { Bounds, LatLon } from '@/core/geo/lat-lon';

export type MapTheme = 'day' | 'night';

export interface Camera {
  center: LatLon;
  zoom: number;
  bearingDeg: number;
  pitchDeg: number;
}

export interface Padding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** Omitted camera fields keep their values. The target is centred in the area inside `padding`. */
export type CameraMove = (Partial<Camera> | { bounds: Bounds }) & {
  padding?: Padding;
  durationMs?: number;
  /** Linear easing joins consecutive moves without a stutter. */
  easing?: 'ease' | 'linear';
};

/** Ids of the invisible style layers that overlays are inserted below, from bottom to top. */
export const OVERLAY_SLOTS = [
  'slot-surface',
  'slot-road-status',
  'slot-route',
  'slot-track',
  'slot-marker',
  'slot-position',
] as const;
export type OverlaySlot = (typeof OVERLAY_SLOTS)[number];

export type OverlayLayer =
  | Omit<FillLayerSpecification, 'source'>
  | Omit<LineLayerSpecification, 'source'>
  | Omit<CircleLayerSpecification, 'source'>
  | Omit<SymbolLayerSpecification, 'source'>;

/** A GeoJSON source with its layers. Renderers compare `data` and `layers` by identity, so memoize both. */
export interface MapOverlay {
  id: string;
  slot: OverlaySlot;
  data: FeatureCollection;
  layers: OverlayLayer[];
}

export interface MapPress {
  point: LatLon;
  /** A feature near the press, from the first of `pressableLayerIds` that has one. */
  target: { layerId: string; feature: Feature } | null;
}

const PRESS_TOLERANCE = 16;

/** Opposite corners of the square in which a press selects a feature, in screen points. */
export function getPressBox({ x, y }: { x: number; y: number }): [[number, number], [number, number]] {
  return [
    [x - PRESS_TOLERANCE, y - PRESS_TOLERANCE],
    [x + PRESS_TOLERANCE, y + PRESS_TOLERANCE],
  ];
}

export interface MapViewHandle {
  moveCamera(move: CameraMove): void;
}

export interface MapViewProps {
  mapStyle: StyleSpecification;
  overlays: MapOverlay[];
  initialView: Camera | { bounds: Bounds; padding: Padding };
  accessibilityLabel: string;
  /** False for previews, which let touches through to the enclosing scroll view. Defaults to true. */
  isInteractive?: boolean;
  pressableLayerIds?: string[];
  /** Called on each frame of a camera movement. */
  onCameraChange?(camera: Camera, isGesture: boolean): void;
  onCameraIdle?(camera: Camera): void;
  onPress?(press: MapPress): void;
  onLongPress?(point: LatLon): void;
  onError?(error: Error): void;
}
