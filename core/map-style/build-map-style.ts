import type {
  LayerSpecification,
  SkySpecification,
  StyleSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { MapTheme, OverlaySlot } from '@/core/map/map-view';
import { BASE_FILES } from '@/core/packages/package-files';
import type { PoiType } from '@/core/places/place';
import { createBuiltLayers } from './layers/built-layers';
import { createCliffLayer, createContourLabelLayer, createContourLayers } from './layers/contour-layers';
import { createGroundLayers } from './layers/ground-layers';
import { createLineLabelLayers, createStreetNameLayer } from './layers/line-label-layers';
import { createPlaceLayers } from './layers/place-layers';
import { createProtectedAreaBandLayer, createProtectedAreaBorderLayer } from './layers/protected-area-layers';
import { createRoadLayers } from './layers/road-layers';
import { createFordLayer, createShieldLayer } from './layers/road-marker-layers';
import { createWaterLayers } from './layers/water-layers';
import { MAP_PALETTES } from './palettes';
import { createSources, SOURCE_IDS, type PackageOptions } from './sources';
import { GLYPH_PATH_TEMPLATE, SPRITE_PATH } from './style-assets';

export { PLACE_LAYER_IDS } from './layers/place-layers';

const TERRAIN_EXAGGERATION = 1.3;

export interface MapStyleOptions extends PackageOptions {
  theme: MapTheme;
  showContours: boolean;
  hiddenPoiTypes: PoiType[];
  /** Adds `terrain` and `sky`, which only the maplibre-gl renderer supports. */
  isTerrain3d: boolean;
}

function createSlotLayers(...slots: OverlaySlot[]): LayerSpecification[] {
  return slots.map((id) => ({ id, type: 'background', layout: { visibility: 'none' } }));
}

/** From the lowest priority to the highest, because MapLibre places the labels of upper layers first. */
function createLabelLayers({ theme, showContours, hiddenPoiTypes }: MapStyleOptions): LayerSpecification[] {
  const placeLayers = createPlaceLayers(theme, hiddenPoiTypes);
  return [
    ...(showContours ? [createContourLabelLayer(theme)] : []),
    ...createLineLabelLayers(theme),
    placeLayers['place-minor-areas'],
    placeLayers['place-farms'],
    createStreetNameLayer(theme),
    createShieldLayer(theme),
    placeLayers['place-major-areas'],
    createFordLayer(theme),
    placeLayers['place-peaks'],
    placeLayers['place-pois'],
    placeLayers['place-towns'],
    placeLayers['place-huts'],
  ];
}

function createLayers(options: MapStyleOptions): LayerSpecification[] {
  const { theme, detailed, showContours } = options;
  return [
    ...createGroundLayers(theme, detailed !== null),
    ...(showContours ? createContourLayers(theme) : []),
    createProtectedAreaBandLayer(theme),
    ...createWaterLayers(theme),
    ...(detailed ? [createCliffLayer(theme)] : []),
    createProtectedAreaBorderLayer(theme),
    ...createBuiltLayers(theme),
    ...createSlotLayers('slot-surface'),
    ...createRoadLayers(theme),
    ...createSlotLayers('slot-road-status', 'slot-route', 'slot-track'),
    ...createLabelLayers(options),
    ...createSlotLayers('slot-marker', 'slot-position'),
  ];
}

function createSky(theme: MapTheme): SkySpecification {
  const { zenith, horizon, fog } = MAP_PALETTES[theme].sky;
  return {
    'sky-color': zenith,
    'horizon-color': horizon,
    'fog-color': fog,
    'sky-horizon-blend': 0.6,
    'horizon-fog-blend': 0.7,
    'fog-ground-blend': 0.4,
    'atmosphere-blend': 0,
  };
}

export function buildMapStyle(options: MapStyleOptions): StyleSpecification {
  const { theme, base, getUri, isTerrain3d } = options;
  const assetsUri = getUri(base.filePaths[BASE_FILES.styleAssets]!).replace(/\/$/, '');
  return {
    version: 8,
    glyphs: `${assetsUri}/${GLYPH_PATH_TEMPLATE}`,
    sprite: `${assetsUri}/${SPRITE_PATH}`,
    sources: createSources(options, isTerrain3d),
    layers: createLayers(options),
    ...(isTerrain3d && {
      terrain: { source: SOURCE_IDS.mesh, exaggeration: TERRAIN_EXAGGERATION },
      sky: createSky(theme),
    }),
  };
}
