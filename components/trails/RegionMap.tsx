import { memo, useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { ClipPath, Defs, G, Path } from 'react-native-svg';
import type { TileColorName } from '@/constants/theme';
import { projectToRegionMap, REGION_MAP_SIZE, type RegionOutlines } from '@/core/trails/region-map';
import { REGION_IDS, type RegionId, type TrailListItem } from '@/core/trails/trail';
import { useTheme } from '@/hooks/use-theme';

const { width, height } = REGION_MAP_SIZE;
const OVERVIEW_OPACITY = { day: 0.3, night: 0.55 };

/** Neighbouring regions differ in hue. */
const REGION_COLORS: Record<RegionId, TileColorName> = {
  highlands: 'orange',
  south: 'green',
  reykjanes: 'brown',
  capital: 'purple',
  west: 'teal',
  westfjords: 'indigo',
  north: 'blue',
  east: 'teal',
};

interface RegionMapProps {
  outlines: RegionOutlines;
  /** Colours this region alone. */
  highlightedRegion?: RegionId;
  /** Each gets a dot at its trailhead. */
  trails?: TrailListItem[];
}

/** One path of very short strokes, which round caps draw as dots. */
function createDotsPath(trails: TrailListItem[]): string {
  return trails
    .map(({ trailhead }) => projectToRegionMap(trailhead))
    .map(({ x, y }) => `M${x.toFixed(1)} ${y.toFixed(1)}h0.1`)
    .join('');
}

/** A decorative drawing of Iceland's regions that fills the available width. */
export const RegionMap = memo(function RegionMap({
  outlines,
  highlightedRegion,
  trails = [],
}: RegionMapProps): ReactElement {
  const { name: themeName, colors, tileColors } = useTheme();
  const clipId = useId();
  const dotsPath = createDotsPath(trails);

  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        <Defs>
          <ClipPath id={clipId}>
            <Path d={outlines.land} />
          </ClipPath>
        </Defs>
        {highlightedRegion && <Path d={outlines.land} fill={colors.border} />}
        <G clipPath={`url(#${clipId})`}>
          {(highlightedRegion ? [highlightedRegion] : REGION_IDS).map((region) => (
            <Path
              key={region}
              d={outlines[region]}
              fill={tileColors[REGION_COLORS[region]]}
              fillOpacity={highlightedRegion ? 1 : OVERVIEW_OPACITY[themeName]}
              stroke={highlightedRegion ? 'none' : colors.surface}
              strokeWidth={3}
              strokeLinejoin="round"
            />
          ))}
        </G>
        {dotsPath !== '' && (
          <G fill="none" strokeLinecap="round">
            <Path d={dotsPath} stroke={colors.surface} strokeWidth={11} />
            <Path d={dotsPath} stroke={colors.tint} strokeWidth={7} />
          </G>
        )}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({ frame: { width: '100%', aspectRatio: width / height } });
