import type { Feature } from 'geojson';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Adapters, ReadonlyStore } from '@/core/adapters';
import type { LatLon } from '@/core/geo/lat-lon';
import { createStoredValue } from '@/core/storage/stored-value';
import { NO_PADDING } from './camera';
import type { Camera, CameraMove, MapOverlay, Padding } from './map-view';

export type FollowMode = 'off' | 'follow' | 'headingUp';

/** The detail sheet that is open over the home map. While one is open, the planner's sheet is hidden. */
export type MapSheet =
  | { type: 'layers' }
  | { type: 'point'; point: LatLon }
  | { type: 'place'; placeId: string }
  | { type: 'roadSegment'; segmentId: string };

export interface HomeOverlay extends MapOverlay {
  onPress?(feature: Feature): void;
}

export interface MapState {
  /** The camera after its last movement; null until the map has been shown once. */
  camera: Camera | null;
  /** The move that the home map applies when it is next visible. */
  pendingMove: CameraMove | null;
  followMode: FollowMode;
  /** The zoom that the camera holds while it follows the position. */
  followZoom: number;
  /** Offsets the followed position from the centre of the view. */
  followPadding: Padding;
  sheet: MapSheet | null;
  overlays: HomeOverlay[];
}

/** State of the home map. Any screen can change it, whether or not the map is visible. */
export interface MapController {
  store: ReadonlyStore<MapState>;
  /** The camera on every frame of a movement, for the compass and the scale bar. */
  frameCamera: StoreApi<Camera | null>;
  restoreState(): Promise<void>;
  /** Turns follow mode off. */
  moveCamera(move: CameraMove): void;
  clearPendingMove(): void;
  setCamera(camera: Camera): void;
  /** A gesture on the map turns it off. */
  setFollowMode(followMode: FollowMode): void;
  setFollowZoom(followZoom: number): void;
  setFollowPadding(followPadding: Padding): void;
  /** Follows the position north-up, zoomed in to at least `DEFAULT_FOLLOW_ZOOM`. */
  startFollowing(): void;
  openSheet(sheet: MapSheet): void;
  closeSheet(): void;
  setOverlay(overlay: HomeOverlay): void;
  removeOverlay(overlayId: string): void;
}

const DEFAULT_FOLLOW_ZOOM = 13;

const cameraSchema = z.object({
  center: z.object({ lat: z.number().min(-90).max(90), lon: z.number() }),
  zoom: z.number(),
  bearingDeg: z.number(),
  pitchDeg: z.number(),
});

export function createMapController({ keyValueStore }: Pick<Adapters, 'keyValueStore'>): MapController {
  const storedCamera = createStoredValue(keyValueStore, 'map.camera', cameraSchema);
  const store = createStore<MapState>(() => ({
    camera: null,
    pendingMove: null,
    followMode: 'off',
    followZoom: DEFAULT_FOLLOW_ZOOM,
    followPadding: NO_PADDING,
    sheet: null,
    overlays: [],
  }));
  const frameCamera = createStore<Camera | null>(() => null);

  return {
    store,
    frameCamera,
    async restoreState() {
      store.setState({ camera: await storedCamera.read() });
    },
    moveCamera: (pendingMove) => store.setState({ pendingMove, followMode: 'off' }),
    clearPendingMove: () => store.setState({ pendingMove: null }),
    setCamera(camera) {
      store.setState({ camera });
      frameCamera.setState(camera);
      // A failed write only means that the next launch opens on an older view.
      storedCamera.write(camera).catch(() => undefined);
    },
    setFollowMode: (followMode) => store.setState({ followMode }),
    setFollowZoom: (followZoom) => store.setState({ followZoom }),
    setFollowPadding: (followPadding) => store.setState({ followPadding }),
    startFollowing() {
      const followZoom = Math.max(DEFAULT_FOLLOW_ZOOM, store.getState().camera?.zoom ?? 0);
      store.setState({ followMode: 'follow', followZoom });
    },
    openSheet: (sheet) => store.setState({ sheet }),
    closeSheet: () => store.setState({ sheet: null }),
    setOverlay(overlay) {
      const { overlays } = store.getState();
      const isNew = overlays.every(({ id }) => id !== overlay.id);
      store.setState({
        overlays: isNew
          ? [...overlays, overlay]
          : overlays.map((current) => (current.id === overlay.id ? overlay : current)),
      });
    },
    removeOverlay(overlayId) {
      store.setState(({ overlays }) => ({ overlays: overlays.filter(({ id }) => id !== overlayId) }));
    },
  };
}
