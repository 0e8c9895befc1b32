import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Notice } from '@/components/ui/Notice';
import { ThemedText } from '@/components/ui/ThemedText';
import { RADIUS, SPACING } from '@/constants/theme';
import type { Trip } from '@/core/navigation/trip';
import { getUnreachedWaypoints } from '@/core/planner/route-summary';
import { useServices } from '@/hooks/use-services';
import { useFormatter, useStrings } from '@/hooks/use-strings';

export function ArrivalCard({ trip: { route, stops } }: { trip: Trip }): ReactElement {
  const services = useServices();
  const strings = useStrings().navigation;
  const { formatDistance } = useFormatter();
  const gap = getUnreachedWaypoints(route).find(({ waypointIndex }) => waypointIndex === stops.length);
  return (
    <Card isFloating style={styles.card}>
      <View accessible role="alert" style={styles.header}>
        <IconTile icon="flag-checkered" color={gap ? 'orange' : 'green'} size={48} />
        <View style={styles.titles}>
          <ThemedText variant="figure" maxFontSizeMultiplier={1.2}>
            {gap ? strings.routeEnded : strings.arrived}
          </ThemedText>
          <ThemedText color="textMuted" maxFontSizeMultiplier={1.4}>
            {stops.at(-1)!.label}
          </ThemedText>
        </View>
      </View>
      {gap && <Notice tone="warning" message={strings.remainingGap(formatDistance(gap.distanceM))} />}
      <Button label={strings.done} onPress={services.navigator.endNavigation} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1 },
});
