import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { HazardBadges } from '@/components/planner/HazardBadges';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ThemedText } from '@/components/ui/ThemedText';
import { RADIUS, SPACING } from '@/constants/theme';
import { getNextViaPoint, getRemainingHazards } from '@/core/navigation/guidance';
import { countHazards } from '@/core/planner/route-summary';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useGuidance } from '@/hooks/use-navigator';
import { useServices } from '@/hooks/use-services';
import { useStrings } from '@/hooks/use-strings';
import { useTripFigures } from '@/hooks/use-trip-figures';
import { TripProgress } from './TripProgress';

function NextViaPoint(): ReactElement | null {
  const services = useServices();
  const strings = useStrings().navigation;
  const viaPoint = useGuidance(getNextViaPoint);
  if (!viaPoint) return null;
  return (
    <View style={[styles.row, styles.viaPoint]}>
      <ThemedText numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.flexible}>
        {strings.nextStop(viaPoint.label)}
      </ThemedText>
      <Button label={strings.skipStop} variant="text" onPress={services.navigator.skipStop} />
    </View>
  );
}

function RemainingHazards(): ReactElement | null {
  const counts = useGuidance((state) => countHazards(getRemainingHazards(state)));
  return counts && <HazardBadges {...counts} />;
}

function TripFigures(): ReactElement | null {
  const strings = useStrings().navigation;
  const figures = useTripFigures();
  const isLargeText = useIsLargeText();
  if (!figures) return null;
  return (
    <View accessible style={styles.flexible}>
      <ThemedText variant="figure" maxFontSizeMultiplier={1.2}>
        {strings.arrivalAt(figures.arrivalTime)}
      </ThemedText>
      <ThemedText variant="bodyStrong" color="textMuted" maxFontSizeMultiplier={1.2}>
        {[figures.remainingDistance, figures.remainingTime].join(isLargeText ? '\n' : ' · ')}
      </ThemedText>
    </View>
  );
}

export function TripPanel(): ReactElement {
  const services = useServices();
  const strings = useStrings().navigation;
  return (
    <Card isFloating style={styles.panel}>
      <View style={styles.row}>
        <TripFigures />
        <Button
          label={strings.end}
          variant="outlined"
          onPress={services.navigator.endNavigation}
          style={styles.endButton}
        />
      </View>
      <View style={styles.progressRow}>
        <View style={styles.progressBar}>
          <TripProgress />
        </View>
        <RemainingHazards />
      </View>
      <NextViaPoint />
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { paddingVertical: SPACING.md, gap: SPACING.sm, borderRadius: RADIUS.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  progressRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  progressBar: { flexGrow: 1, minWidth: 60 },
  viaPoint: { marginTop: -SPACING.sm, marginBottom: -SPACING.md },
  endButton: { minWidth: 80 },
  flexible: { flex: 1 },
});
