import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement } from 'react';
import { ICELAND_BOUNDS } from '@/core/geo/lat-lon';
import { PLACE_LAYER_IDS } from '@/core/map-style/build-map-style';
import type { Camera, MapPress, MapViewHandle } from '@/core/map/map-view';
import { useInstalledPackage } from '@/hooks/use-installed-package';
import { useMapRenderers } from '@/hooks/use-map-renderers';
import { useMapState } from '@/hooks/use-map-state';
import { useMapStyle } from '@/hooks/use-map-style';
import { useIsLowPower, useIsNavigating } from '@/hooks/use-navigator';
import { useIsScreenVisible } from '@/hooks/use-screen-visibility';
import { useServices } from '@/hooks/use-services';
import { useSetting } from '@/hooks/use-settings';
import { useStrings } from '@/hooks/use-strings';
import { useToast } from '@/hooks/use-toast';
import { useUpdateSettings } from '@/hooks/use-update-settings';
import { PositionTracker } from './PositionTracker';

const COUNTRY_VIEW = { bounds: ICELAND_BOUNDS, padding: { top: 150, right: 8, bottom: 100, left: 26 } };
const TERRAIN_PITCH_DEG = 62;

/** The main map: connects a renderer to the map controller. */
export function HomeMap(): ReactElement | null {
  const { mapController, device, packages } = useServices();
  const renderers = useMapRenderers();
  const strings = useStrings();
  const showToast = useToast();
  const updateSettings = useUpdateSettings();
  const isFocused = useIsFocused();
  const isNavigating = useIsNavigating();
  const isVisible = useIsScreenVisible();
  const isCovered = useIsLowPower();
  const isDetailedInstalled = useInstalledPackage('detailed') !== null;
  const isTerrain3d = useSetting('showTerrain3d') && isDetailedInstalled;
  const mapStyle = useMapStyle({ isTerrain3d });
  const overlays = useMapState((state) => state.overlays);
  const pendingMove = useMapState((state) => state.pendingMove);
  const mapRef = useRef<MapViewHandle>(null);

  useEffect(() => {
    if (!pendingMove || !isFocused) return;
    mapRef.current?.moveCamera(pendingMove);
    mapController.clearPendingMove();
  }, [mapController, pendingMove, isFocused]);

  function handleCameraChange(camera: Camera, isGesture: boolean): void {
    mapController.frameCamera.setState(camera);
    if (isGesture && mapController.store.getState().followMode !== 'off') mapController.setFollowMode('off');
  }

  function handlePress({ target }: MapPress): void {
    if (!target) return mapController.closeSheet();
    const overlay = overlays.find(({ layers }) => layers.some(({ id }) => id === target.layerId));
    if (overlay) return overlay.onPress?.(target.feature);
    mapController.openSheet({ type: 'place', placeId: String(target.feature.properties?.placeId) });
  }

  function handleLongPress(point: MapPress['point']): void {
    device.playHaptic('light');
    mapController.openSheet({ type: 'point', point });
  }

  function handleError(): void {
    void packages.verifyPackage('base');
    if (isDetailedInstalled) void packages.verifyPackage('detailed');
    if (!isTerrain3d) return;
    updateSettings({ showTerrain3d: false });
    showToast(strings.map.terrainFailed);
  }

  if (!mapStyle) return null;
  const Renderer = isTerrain3d ? renderers.TerrainMapView : renderers.MapView;
  const { camera } = mapController.store.getState();
  const pressableOverlayLayerIds = overlays.flatMap(({ layers, onPress }) =>
    onPress ? layers.map(({ id }) => id) : [],
  );

  return (
    <>
      <Renderer
        key={isTerrain3d ? 'terrain' : 'flat'}
        ref={mapRef}
        mapStyle={mapStyle}
        overlays={overlays}
        initialView={camera ? { ...camera, pitchDeg: isTerrain3d ? TERRAIN_PITCH_DEG : 0 } : COUNTRY_VIEW}
        accessibilityLabel={strings.map.label}
        pressableLayerIds={[...pressableOverlayLayerIds, ...PLACE_LAYER_IDS]}
        onCameraChange={handleCameraChange}
        onCameraIdle={mapController.setCamera}
        onPress={isNavigating ? undefined : handlePress}
        onLongPress={isNavigating ? undefined : handleLongPress}
        onError={handleError}
      />
      {isVisible && !isCovered && <PositionTracker mapRef={mapRef} />}
    </>
  );
}
