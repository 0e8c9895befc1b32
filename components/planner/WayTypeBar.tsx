import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemedText } from '@/components/ui/ThemedText';
import { RADIUS, SPACING, type TileColorName } from '@/constants/theme';
import { getWayTypeDistancesM } from '@/core/planner/route-summary';
import type { Route, WayType } from '@/core/routing/route';
import { useFormatter, useStrings } from '@/hooks/use-strings';
import { useTheme } from '@/hooks/use-theme';

const WAY_TYPE_COLORS: [WayType, TileColorName][] = [
  ['road', 'teal'],
  ['fRoad', 'purple'],
  ['track', 'brown'],
  ['path', 'green'],
  ['ferry', 'blue'],
];

export function WayTypeBar({ route }: { route: Route }): ReactElement {
  const { tileColors } = useTheme();
  const { wayTypes } = useStrings().planner;
  const { formatDistance } = useFormatter();
  const distancesM = getWayTypeDistancesM(route);
  const parts = WAY_TYPE_COLORS.map(([wayType, colorName]) => ({
    wayType,
    backgroundColor: tileColors[colorName],
    distanceM: distancesM.get(wayType) ?? 0,
  })).filter(({ distanceM }) => distanceM > 0);

  return (
    <View style={styles.container}>
      <View style={styles.bar}>
        {parts.map(({ wayType, backgroundColor, distanceM }) => (
          <View key={wayType} style={[styles.part, { flexGrow: distanceM, backgroundColor }]} />
        ))}
      </View>
      <View style={styles.legend}>
        {parts.map(({ wayType, backgroundColor, distanceM }) => (
          <View key={wayType} style={styles.legendItem}>
            <View style={[styles.swatch, { backgroundColor }]} />
            <ThemedText variant="detail">{`${wayTypes[wayType]} ${formatDistance(distanceM)}`}</ThemedText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  bar: { height: 8, flexDirection: 'row', gap: 2, borderRadius: RADIUS.pill, overflow: 'hidden' },
  part: { minWidth: 4 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 10, height: 10, borderRadius: RADIUS.pill },
});
