import type { MapOverlay, MapViewProps } from '@/core/map/map-view';

export type MapContent = Pick<MapViewProps, 'mapStyle' | 'overlays'>;

/** Lists every overlay, but omits the style and the overlay fields that the receiver already has. */
export interface ContentPatch {
  mapStyle?: MapContent['mapStyle'];
  overlays: (Pick<MapOverlay, 'id' | 'slot'> & Partial<MapOverlay>)[];
}

function findOverlay(content: MapContent | null, overlayId: string): MapOverlay | undefined {
  return content?.overlays.find(({ id }) => id === overlayId);
}

/** Keeps a GPS fix from sending the style and a long route over the WebView bridge again. */
export function createContentPatch(previous: MapContent | null, next: MapContent): ContentPatch {
  return {
    ...(next.mapStyle !== previous?.mapStyle && { mapStyle: next.mapStyle }),
    overlays: next.overlays.map(({ id, slot, data, layers }) => {
      const previousOverlay = findOverlay(previous, id);
      return {
        id,
        slot,
        ...(data !== previousOverlay?.data && { data }),
        ...(layers !== previousOverlay?.layers && { layers }),
      };
    }),
  };
}

export function applyContentPatch(previous: MapContent | null, patch: ContentPatch): MapContent {
  return {
    mapStyle: patch.mapStyle ?? previous!.mapStyle,
    overlays: patch.overlays.map((overlay) => ({ ...findOverlay(previous, overlay.id)!, ...overlay })),
  };
}
