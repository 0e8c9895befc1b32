import type { ExpressionSpecification, LayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import { hasAnyValue, hasValue, interpolateByZoom } from '@/core/map-style/expressions';
import { MAP_PALETTES } from '@/core/map-style/palettes';
import { createRoadSymbols, type RoadSymbol, type RoadSymbolName } from '@/core/map-style/road-symbols';
import { selectTileLayer } from '@/core/map-style/sources';
import { HIKING_ROUTE_MIN_ZOOM, MIN_TILE_ZOOM, ROAD_MIN_ZOOMS } from '@/core/map-style/tile-schema';
import type { MapTheme } from '@/core/map/map-view';

const WIDTH_GROWTH_BASE = 1.5;
const UNPAVED_MIN_ZOOM = 9;

function selectRoads(
  name: RoadSymbolName,
  part: keyof RoadSymbol,
): { minzoom: number; filter: ExpressionSpecification } {
  switch (name) {
    case 'tunnel':
      return { minzoom: MIN_TILE_ZOOM, filter: ['has', 'isTunnel'] };
    case 'unpaved':
      return { minzoom: UNPAVED_MIN_ZOOM, filter: ['has', 'isUnpaved'] };
    case 'hikingRoute': {
      // The band follows the route along tracks and roads too, which keep their own line.
      const isDrawn = part === 'casing' || hasAnyValue('class', ['path', 'footway']);
      return { minzoom: HIKING_ROUTE_MIN_ZOOM, filter: ['all', ['has', 'isHikingRoute'], isDrawn] };
    }
    case 'path':
    case 'footway':
      return {
        minzoom: ROAD_MIN_ZOOMS[name],
        filter: ['all', hasValue('class', name), ['!', ['has', 'isHikingRoute']]],
      };
    default:
      return {
        minzoom: ROAD_MIN_ZOOMS[name],
        filter: ['all', hasValue('class', name), ['!', ['has', 'isTunnel']]],
      };
  }
}

export function createRoadLayers(theme: MapTheme): LayerSpecification[] {
  const symbols = Object.entries(createRoadSymbols(MAP_PALETTES[theme])) as [RoadSymbolName, RoadSymbol][];
  return (['casing', 'fill'] as const).flatMap((part) =>
    symbols.flatMap(([name, { [part]: stroke }]): LayerSpecification[] => {
      if (!stroke) return [];
      return [
        {
          id: `roads-${name}-${part}`,
          type: 'line',
          ...selectTileLayer('roads'),
          ...selectRoads(name, part),
          ...(stroke.minZoom && { minzoom: stroke.minZoom }),
          layout: { 'line-join': 'round', 'line-cap': stroke.dashes ? 'butt' : 'round' },
          paint: {
            'line-color': stroke.color,
            'line-width': interpolateByZoom(stroke.widths, WIDTH_GROWTH_BASE),
            ...(stroke.dashes && { 'line-dasharray': stroke.dashes }),
          },
        },
      ];
    }),
  );
}
