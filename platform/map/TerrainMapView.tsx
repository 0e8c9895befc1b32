import { fromByteArray } from 'base64-js';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement, type RefAttributes } from 'react';
import { StyleSheet, View } from 'react-native';
import { createContentPatch, type MapContent } from '@/components/map/gl/content-patch';
import { createFileByteSource } from '@/components/map/gl/file-byte-source';
import type { MapViewHandle, MapViewProps } from '@/core/map/map-view';
import { fileSystem } from '@/platform/file-system';
import TerrainPage, { type TerrainPageHandle } from './TerrainPage';
import { useCameraHandle } from './use-camera-handle';

const LOAD_TIMEOUT_MS = 45_000;

const readBytes = createFileByteSource(fileSystem);

/** The 3D renderer: hosts TerrainPage, and serves it the installed files over the bridge. */
export function TerrainMapView({
  ref,
  mapStyle,
  overlays,
  onError,
  onCameraIdle,
  ...viewProps
}: MapViewProps & RefAttributes<MapViewHandle>): ReactElement {
  const pageRef = useRef<TerrainPageHandle>(null);
  const sentContentRef = useRef<MapContent>(null);
  const [isPageReady, setIsPageReady] = useState(false);
  const [isMapLoaded, setIsMapLoaded] = useState(false);
  useCameraHandle(ref, isMapLoaded, (move) => pageRef.current?.moveCamera(move));

  function reportError(message: string): void {
    onError?.(new Error(message));
  }

  useEffect(() => {
    if (!isPageReady) return;
    pageRef.current?.patchContent(createContentPatch(sentContentRef.current, { mapStyle, overlays }));
    sentContentRef.current = { mapStyle, overlays };
  }, [isPageReady, mapStyle, overlays]);

  // A WebView that cannot run the page's script reports nothing.
  const handleTimeout = useEffectEvent(() =>
    reportError(`The 3D map did not load within ${LOAD_TIMEOUT_MS} ms`),
  );
  useEffect(() => {
    if (isMapLoaded) return;
    const timer = setTimeout(() => handleTimeout(), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isMapLoaded]);

  return (
    <View style={StyleSheet.absoluteFill}>
      <TerrainPage
        {...viewProps}
        ref={pageRef}
        readBase64={async ({ uri, range }) => fromByteArray(await readBytes(uri, range))}
        onReady={() => setIsPageReady(true)}
        onCameraIdle={(camera) => {
          setIsMapLoaded(true);
          onCameraIdle?.(camera);
        }}
        onError={reportError}
        dom={{
          scrollEnabled: false,
          bounces: false,
          contentInsetAdjustmentBehavior: 'never',
          automaticallyAdjustContentInsets: false,
          onContentProcessDidTerminate: () => reportError('The WebView content process terminated'),
          onRenderProcessGone: () => reportError('The WebView render process is gone'),
        }}
      />
    </View>
  );
}
