import { useMemo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { Coordinate } from '@/core/geo/lat-lon';
import { getCoordinateAt, measureSegments } from '@/core/geo/measured-line';
import { getViewBounds } from '@/core/map/camera';
import type { MapOverlay, OverlayLayer } from '@/core/map/map-view';
import { createFeatureCollection, createPointFeature } from '@/core/map/overlay-data';
import { createSelectionOverlay } from '@/core/tracks/line-overlay';
import { useMapRenderers } from '@/hooks/use-map-renderers';
import { useMapStyle } from '@/hooks/use-map-style';
import { useStrings } from '@/hooks/use-strings';
import { useTheme } from '@/hooks/use-theme';
import type { ProfileMarker } from './ProfilePlot';

const PADDING = { top: 28, right: 28, bottom: 28, left: 28 };
/** Leaves room for the profile below, so that the marker is in view while scrubbing. */
const WINDOW_HEIGHT_FRACTION = 0.3;

export interface LineMapPreviewProps {
  name: string;
  /** Compared by identity. */
  segments: Coordinate[][];
  /** The length that the markers' distances refer to, which a simplified line falls short of. */
  distanceM: number;
  markers?: ProfileMarker[];
  cursorDistanceM: number | null;
}

/** A still map fitted to a line. Renders nothing while the Base map is not installed. */
export function LineMapPreview({
  name,
  segments,
  distanceM,
  markers,
  cursorDistanceM,
}: LineMapPreviewProps): ReactElement | null {
  const { MapView } = useMapRenderers();
  const mapStyle = useMapStyle();
  const { name: themeName, colors } = useTheme();
  const strings = useStrings();
  const height = Math.round(useWindowDimensions().height * WINDOW_HEIGHT_FRACTION);
  const line = useMemo(() => measureSegments(segments), [segments]);
  const initialView = useMemo(() => ({ bounds: getViewBounds(segments), padding: PADDING }), [segments]);
  const lineOverlay = useMemo(() => createSelectionOverlay(segments, themeName), [segments, themeName]);

  const markerLayers = useMemo(
    (): OverlayLayer[] => [
      {
        id: 'line-markers',
        type: 'circle',
        paint: {
          'circle-radius': ['get', 'radius'],
          'circle-color': ['get', 'color'],
          'circle-stroke-color': colors.surface,
          'circle-stroke-width': 2,
        },
      },
    ],
    [colors],
  );

  const overlays = useMemo((): MapOverlay[] => {
    const scale = line.distanceM / (distanceM || 1);
    const features = (markers ?? []).map(({ distanceFromStartM, color, radius }) =>
      createPointFeature(getCoordinateAt(line, distanceFromStartM * scale), { color, radius }),
    );
    if (cursorDistanceM !== null)
      features.push(
        createPointFeature(getCoordinateAt(line, cursorDistanceM * scale), { color: colors.text, radius: 7 }),
      );
    return [
      lineOverlay,
      {
        id: 'line-markers',
        slot: 'slot-position',
        data: createFeatureCollection(features),
        layers: markerLayers,
      },
    ];
  }, [line, distanceM, markers, cursorDistanceM, colors, lineOverlay, markerLayers]);

  if (!mapStyle) return null;
  return (
    <View style={{ height }}>
      <MapView
        mapStyle={mapStyle}
        overlays={overlays}
        initialView={initialView}
        accessibilityLabel={strings.tracks.profile.map(name)}
        isInteractive={false}
      />
    </View>
  );
}
