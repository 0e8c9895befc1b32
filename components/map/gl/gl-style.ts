import type { GeoJSONSource, Map as GlMap, StyleSpecification } from 'maplibre-gl';
import type { MapContent } from './content-patch';

export function mergeOverlays({ mapStyle, overlays }: MapContent): StyleSpecification {
  const sources = Object.fromEntries(
    overlays.map(({ id, data }) => [id, { type: 'geojson' as const, data }]),
  );
  const layers = mapStyle.layers.flatMap((styleLayer) => [
    ...overlays
      .filter(({ slot }) => slot === styleLayer.id)
      .flatMap((overlay) => overlay.layers.map((layer) => ({ ...layer, source: overlay.id }))),
    styleLayer,
  ]);
  return { ...mapStyle, sources: { ...mapStyle.sources, ...sources }, layers };
}

function hasSameLayers(previous: MapContent, next: MapContent): boolean {
  return (
    previous.mapStyle === next.mapStyle &&
    previous.overlays.length === next.overlays.length &&
    next.overlays.every((overlay, index) => overlay.layers === previous.overlays[index]?.layers)
  );
}

/** A change of data alone, such as a GPS fix, skips the diff of the whole style. */
export function updateMapContent(map: GlMap, previous: MapContent, next: MapContent): void {
  const hasSources = next.overlays.every((overlay) => map.getSource(overlay.id));
  if (!hasSources || !hasSameLayers(previous, next)) {
    map.setStyle(mergeOverlays(next));
    return;
  }
  next.overlays.forEach((overlay, index) => {
    if (overlay.data !== previous.overlays[index]?.data)
      void map.getSource<GeoJSONSource>(overlay.id)?.setData(overlay.data);
  });
}
