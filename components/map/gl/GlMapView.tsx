import { Map as GlMap, type MapLibreEvent, type MapMouseEvent } from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type RefAttributes,
} from 'react';
import { MAX_ZOOM, MIN_ZOOM } from '@/core/map/camera';
import { getPressBox, type MapPress, type MapViewHandle, type MapViewProps } from '@/core/map/map-view';
import type { MapContent } from './content-patch';
import { getCamera, getInitialViewOptions, moveCamera } from './gl-camera';
import { mergeOverlays, updateMapContent } from './gl-style';
import { transformFileRequest } from './local-protocols';

const MAX_PITCH_DEG = 80;

function findPressTarget({ target: map, point }: MapMouseEvent, layerIds: string[]): MapPress['target'] {
  for (const layerId of layerIds.filter((id) => map.getLayer(id))) {
    const [feature] = map.queryRenderedFeatures(getPressBox(point), { layers: [layerId] });
    if (feature)
      return {
        layerId,
        feature: { type: 'Feature', geometry: feature.geometry, properties: feature.properties },
      };
  }
  return null;
}

/** The maplibre-gl renderer. Call `registerByteSource` before mounting it. */
export function GlMapView({
  ref,
  mapStyle,
  overlays,
  ...props
}: MapViewProps & RefAttributes<MapViewHandle>): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const mapRef = useRef<GlMap>(null);
  const contentRef = useRef<MapContent>({ mapStyle, overlays });
  const [isStyleLoaded, setIsStyleLoaded] = useState(false);
  const [isBusy, setIsBusy] = useState(true);

  const handleMove = useEffectEvent((event: MapLibreEvent) =>
    props.onCameraChange?.(getCamera(event.target), Boolean(event.originalEvent)),
  );
  const handleMoveEnd = useEffectEvent((event: MapLibreEvent) =>
    props.onCameraIdle?.(getCamera(event.target)),
  );
  const handleClick = useEffectEvent((event: MapMouseEvent) =>
    props.onPress?.({
      point: { lat: event.lngLat.lat, lon: event.lngLat.lng },
      target: findPressTarget(event, props.pressableLayerIds ?? []),
    }),
  );
  const handleContextMenu = useEffectEvent(({ lngLat }: MapMouseEvent) =>
    props.onLongPress?.({ lat: lngLat.lat, lon: lngLat.lng }),
  );
  const handleError = useEffectEvent((message: string) => props.onError?.(new Error(message)));
  const createMap = useEffectEvent(
    () =>
      new GlMap({
        ...getInitialViewOptions(props.initialView),
        container: containerRef.current!,
        style: mergeOverlays(contentRef.current),
        transformRequest: transformFileRequest,
        interactive: props.isInteractive ?? true,
        attributionControl: false,
        minZoom: MIN_ZOOM,
        maxZoom: MAX_ZOOM,
        maxPitch: MAX_PITCH_DEG,
        locale: { 'Map.Title': props.accessibilityLabel },
      }),
  );

  useEffect(() => {
    const map = createMap();
    mapRef.current = map;
    map.on('style.load', () => setIsStyleLoaded(true));
    map.on('load', (event) => handleMoveEnd(event));
    map.on('move', (event) => handleMove(event));
    map.on('moveend', (event) => handleMoveEnd(event));
    map.on('click', (event) => handleClick(event));
    map.on('contextmenu', (event) => handleContextMenu(event));
    map.on('error', (event) => handleError(event.error.message));
    map.on('render', () => setIsBusy(true));
    map.on('idle', () => setIsBusy(false));
    return () => map.remove();
  }, []);

  useEffect(() => {
    if (!mapRef.current || !isStyleLoaded) return;
    updateMapContent(mapRef.current, contentRef.current, { mapStyle, overlays });
    contentRef.current = { mapStyle, overlays };
  }, [isStyleLoaded, mapStyle, overlays]);

  useImperativeHandle(ref, () => ({ moveCamera: (move) => moveCamera(mapRef.current!, move) }), []);

  return <div ref={containerRef} aria-busy={isBusy} style={{ position: 'absolute', inset: 0 }} />;
}
