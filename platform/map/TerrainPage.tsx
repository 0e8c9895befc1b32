'use dom';

import { toByteArray } from 'base64-js';
import { useDOMImperativeHandle, type DOMImperativeFactory, type DOMProps } from 'expo/dom';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement, type Ref } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { applyContentPatch, type ContentPatch, type MapContent } from '@/components/map/gl/content-patch';
import { GlMapView } from '@/components/map/gl/GlMapView';
import { registerByteSource } from '@/components/map/gl/local-protocols';
import type { ByteRange } from '@/core/adapters';
import type { MapViewHandle, MapViewProps } from '@/core/map/map-view';

export interface TerrainPageHandle extends MapViewHandle {
  patchContent(patch: ContentPatch): void;
}

interface TerrainPageProps extends Omit<MapViewProps, 'mapStyle' | 'overlays' | 'onError'> {
  ref: Ref<TerrainPageHandle>;
  dom: DOMProps;
  readBase64(request: { uri: string; range?: ByteRange }): Promise<string>;
  onReady(): void;
  onError(message: string): void;
}

/** The maplibre-gl renderer as an Expo DOM component. It runs in a WebView, and every prop crosses a JSON bridge. */
export default function TerrainPage({
  ref,
  dom: _dom,
  readBase64,
  onReady,
  onError,
  ...viewProps
}: TerrainPageProps): ReactElement | null {
  const mapRef = useRef<MapViewHandle>(null);
  const [content, setContent] = useState<MapContent | null>(null);

  function createHandle(): TerrainPageHandle {
    return {
      moveCamera: (move) => mapRef.current?.moveCamera(move),
      patchContent: (patch) => setContent((previous) => applyContentPatch(previous, patch)),
    };
  }

  // Expo types every argument as a JSONValue, which interfaces are not assignable to.
  useDOMImperativeHandle(
    ref as unknown as Ref<DOMImperativeFactory>,
    createHandle as unknown as () => DOMImperativeFactory,
    [],
  );

  const initializePage = useEffectEvent(() => {
    registerByteSource(async (uri, range) => toByteArray(await readBase64({ uri, ...(range && { range }) })));
    onReady();
  });
  useEffect(() => initializePage(), []);

  if (!content) return null;
  return (
    <ErrorBoundary fallback={null} onError={(error) => onError(String(error))}>
      <GlMapView ref={mapRef} {...viewProps} {...content} onError={(error) => onError(error.message)} />
    </ErrorBoundary>
  );
}
