import {
  Camera as NativeCamera,
  GeoJSONSource,
  Layer,
  Map as NativeMap,
  type CameraRef,
  type CameraStop,
  type InitialViewState,
  type MapRef,
  type PressEvent,
  type ViewState,
} from '@maplibre/maplibre-react-native';
import { memo, useMemo, useRef, useState, type ReactElement, type RefAttributes } from 'react';
import { StyleSheet, View } from 'react-native';
import { toLatLon } from '@/core/geo/lat-lon';
import { DEFAULT_MOVE_DURATION_MS, MAX_ZOOM, MIN_ZOOM, NO_PADDING, toCameraOptions } from '@/core/map/camera';
import {
  getPressBox,
  type Camera,
  type CameraMove,
  type MapOverlay,
  type MapPress,
  type MapViewHandle,
  type MapViewProps,
} from '@/core/map/map-view';
import { toNativeLayer } from './native-layer';
import { useCameraHandle } from './use-camera-handle';
import { useResourceErrors } from './use-resource-errors';

function toCamera({ center, zoom, bearing, pitch }: ViewState): Camera {
  return { center: toLatLon(center), zoom, bearingDeg: bearing, pitchDeg: pitch };
}

function toCameraStop(move: CameraMove): CameraStop {
  const options = {
    padding: move.padding ?? NO_PADDING,
    duration: move.durationMs ?? DEFAULT_MOVE_DURATION_MS,
    easing: move.easing ?? 'ease',
  };
  return 'bounds' in move
    ? { ...options, bounds: move.bounds, bearing: 0 }
    : { ...options, ...toCameraOptions(move) };
}

/** Native results do not name their layer, so each layer is queried separately. */
async function findPressTarget(
  map: MapRef,
  [x, y]: PressEvent['point'],
  layerIds: string[],
): Promise<MapPress['target']> {
  for (const layerId of layerIds) {
    const [feature] = await map.queryRenderedFeatures(getPressBox({ x, y }), { layers: [layerId] });
    if (feature) return { layerId, feature };
  }
  return null;
}

/** Memoized, because GeoJSONSource serializes its data on every render. */
const OverlaySource = memo(function OverlaySource({ id, slot, data, layers }: MapOverlay): ReactElement {
  return (
    <GeoJSONSource id={id} data={data}>
      {layers.map((layer) => (
        <Layer key={layer.id} {...toNativeLayer(layer)} beforeId={slot} />
      ))}
    </GeoJSONSource>
  );
});

/** The MapLibre Native renderer. */
export function NativeMapView({
  ref,
  mapStyle,
  overlays,
  initialView,
  isInteractive = true,
  ...props
}: MapViewProps & RefAttributes<MapViewHandle>): ReactElement {
  const mapRef = useRef<MapRef>(null);
  const cameraRef = useRef<CameraRef>(null);
  const [isReady, setIsReady] = useState(false);
  const [initialViewState] = useState<InitialViewState>(
    'bounds' in initialView ? initialView : toCameraOptions(initialView),
  );
  // The library would serialize a style object again on every render.
  const styleJson = useMemo(() => JSON.stringify(mapStyle), [mapStyle]);
  useCameraHandle(ref, isReady, (move) => void cameraRef.current?.setStop(toCameraStop(move)));
  useResourceErrors(props.onError);

  async function handlePress({ lngLat, point }: PressEvent): Promise<void> {
    if (!props.onPress || !mapRef.current) return;
    props.onPress({
      point: toLatLon(lngLat),
      target: await findPressTarget(mapRef.current, point, props.pressableLayerIds ?? []),
    });
  }

  return (
    <View style={[StyleSheet.absoluteFill, { pointerEvents: isInteractive ? 'auto' : 'none' }]}>
      <NativeMap
        ref={mapRef}
        mapStyle={styleJson}
        accessibilityLabel={props.accessibilityLabel}
        // A SurfaceView ignores rounded clipping, and flashes black during screen transitions.
        androidView="texture"
        attribution={false}
        logo={false}
        compass={false}
        touchPitch={false}
        // Android keeps a drag from an enclosing scroll view only when this default is passed explicitly.
        dragPan
        onDidFinishLoadingStyle={() => setIsReady(true)}
        onDidFailLoadingMap={() => props.onError?.(new Error('MapLibre Native failed to load the map style'))}
        // Android also sets userInteraction during the app's own animations.
        onRegionIsChanging={({ nativeEvent }) =>
          props.onCameraChange?.(toCamera(nativeEvent), nativeEvent.userInteraction && !nativeEvent.animated)
        }
        onRegionDidChange={({ nativeEvent }) => props.onCameraIdle?.(toCamera(nativeEvent))}
        onPress={({ nativeEvent }) => void handlePress(nativeEvent)}
        onLongPress={({ nativeEvent }) => props.onLongPress?.(toLatLon(nativeEvent.lngLat))}
      >
        <NativeCamera
          ref={cameraRef}
          initialViewState={initialViewState}
          minZoom={MIN_ZOOM}
          maxZoom={MAX_ZOOM}
        />
        {overlays.map(({ id, slot, data, layers }) => (
          <OverlaySource key={id} id={id} slot={slot} data={data} layers={layers} />
        ))}
      </NativeMap>
    </View>
  );
}
