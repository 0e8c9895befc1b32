import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { PLACE_SYMBOLS } from '@/constants/place-symbols';
import { RADIUS } from '@/constants/theme';
import { BADGE_POI_TYPES, serializeArtwork } from '@/core/map-style/artwork';
import { SWATCH_SIZE } from '@/core/map-style/legend';
import { MAP_PALETTES } from '@/core/map-style/palettes';
import type { PoiType } from '@/core/places/place';
import { useTheme } from '@/hooks/use-theme';

function SwatchFrame({ children }: PropsWithChildren): ReactElement {
  const { name, colors } = useTheme();
  const backgroundColor = MAP_PALETTES[name].heightTints[2];
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor, borderColor: colors.border }]}>
      {children}
    </View>
  );
}

/** `elements` is the SVG content of a legend entry. */
export function LegendSwatch({ elements }: { elements: string }): ReactElement {
  return (
    <SwatchFrame>
      <SvgXml xml={serializeArtwork({ ...SWATCH_SIZE, elements })} />
    </SwatchFrame>
  );
}

export function PoiSwatch({ type }: { type: PoiType }): ReactElement {
  const { poi, symbolBackground } = MAP_PALETTES[useTheme().name];
  const { icon, color } = PLACE_SYMBOLS[type];
  return (
    <SwatchFrame>
      {BADGE_POI_TYPES.includes(type) ? (
        <View style={[styles.badge, { backgroundColor: poi[color] }]}>
          <MaterialCommunityIcons name={icon} size={16} color={symbolBackground} />
        </View>
      ) : (
        <MaterialCommunityIcons name={icon} size={20} color={poi[color]} />
      )}
    </SwatchFrame>
  );
}

const styles = StyleSheet.create({
  frame: {
    ...SWATCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.sm,
    borderWidth: StyleSheet.hairlineWidth,
    overflow: 'hidden',
  },
  badge: { padding: 3, borderRadius: 6 },
});
