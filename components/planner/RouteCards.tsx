import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ThemedText } from '@/components/ui/ThemedText';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';
import type { RouteAlternatives } from '@/core/planner/plan-route';
import type { AlternativeId } from '@/core/planner/planner-state';
import {
  countHazards,
  getMainRoadNumbers,
  getRoadCaution,
  getUnreachedWaypoints,
} from '@/core/planner/route-summary';
import type { Route } from '@/core/routing/route';
import { usePlannerState } from '@/hooks/use-planner';
import { useServices } from '@/hooks/use-services';
import { useFormatter, useStrings } from '@/hooks/use-strings';
import { useTheme } from '@/hooks/use-theme';
import { HazardBadges, RouteBadge } from './HazardBadges';
import { RoadShield } from './RoadShield';

/** What a user must know before Navigate, even if they never expand the sheet. */
function RouteBadges({ route }: { route: Route }): ReactElement {
  const { badges } = useStrings().planner;
  const roadCaution = getRoadCaution(route);
  return (
    <>
      <HazardBadges {...countHazards(route.hazards)} />
      {route.warnings.some(({ type }) => type === 'glacier') && (
        <RouteBadge icon="snowflake-alert" label={badges.glacier} />
      )}
      {getUnreachedWaypoints(route).length > 0 && (
        <RouteBadge icon="map-marker-alert-outline" label={badges.stopsShort} tone="warning" />
      )}
      {route.warnings.some(({ type }) => type === 'ferry') && (
        <RouteBadge icon="ferry" label={badges.ferry} tone="warning" />
      )}
      {roadCaution && <RouteBadge icon="alert-outline" label={badges[roadCaution]} tone="warning" />}
    </>
  );
}

function SingleRouteCard({ route }: { route: Route }): ReactElement {
  const { formatDistance, formatDuration } = useFormatter();
  return (
    <Card accessible style={styles.singleCard}>
      <View style={styles.figures}>
        <ThemedText variant="figure">{formatDuration(route.durationS)}</ThemedText>
        <ThemedText variant="subtitle" color="textMuted">
          {formatDistance(route.distanceM)}
        </ThemedText>
      </View>
      <View style={styles.badges}>
        {getMainRoadNumbers(route).map((roadNumber) => (
          <RoadShield key={roadNumber} roadNumber={roadNumber} />
        ))}
        <RouteBadges route={route} />
      </View>
    </Card>
  );
}

function AlternativeCard({ id, route }: { id: AlternativeId; route: Route }): ReactElement {
  const { planner } = useServices();
  const { colors } = useTheme();
  const strings = useStrings().planner.alternatives;
  const { formatDistance, formatDuration } = useFormatter();
  const isSelected = usePlannerState((state) => state.alternativeId === id);
  const color = isSelected ? 'tint' : 'textMuted';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => planner.selectAlternative(id)}
      style={styles.flexible}
    >
      <Card style={[styles.alternativeCard, { borderColor: isSelected ? colors.tint : colors.border }]}>
        <View style={styles.heading}>
          <ThemedText variant="detailStrong" color={color} style={styles.flexible}>
            {strings[id]}
          </ThemedText>
          <Icon name={isSelected ? 'check-circle' : 'circle-outline'} size={18} color={color} />
        </View>
        <View style={styles.figures}>
          <ThemedText variant="subtitle">{formatDuration(route.durationS)}</ThemedText>
          <ThemedText variant="detail" color="textMuted">
            {formatDistance(route.distanceM)}
          </ThemedText>
        </View>
        <View style={styles.badges}>
          <RouteBadges route={route} />
        </View>
      </Card>
    </Touchable>
  );
}

export function RouteCards({ primary, mainRoad }: Pick<RouteAlternatives, AlternativeId>): ReactElement {
  const strings = useStrings().planner.alternatives;
  const { formatDistance, formatDuration } = useFormatter();
  if (!mainRoad) return <SingleRouteCard route={primary.route} />;

  const extraDistanceM = primary.route.distanceM - mainRoad.route.distanceM;
  const extraDurationS = primary.route.durationS - mainRoad.route.durationS;
  const distanceText = strings[extraDistanceM > 0 ? 'further' : 'shorter'](
    formatDistance(Math.abs(extraDistanceM)),
  );
  const durationText = strings[extraDurationS > 0 ? 'slower' : 'quicker'](
    formatDuration(Math.abs(extraDurationS)),
  );
  return (
    <View style={styles.comparison}>
      <View role="radiogroup" aria-label={strings.label} style={styles.alternatives}>
        <AlternativeCard id="primary" route={primary.route} />
        <AlternativeCard id="mainRoad" route={mainRoad.route} />
      </View>
      <ThemedText variant="detail" color="textMuted">
        {`${strings.primary}: ${distanceText}, ${durationText}`}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  singleCard: { paddingVertical: SPACING.md, gap: SPACING.xs },
  comparison: { gap: SPACING.xs },
  alternatives: { flexDirection: 'row', gap: SPACING.sm },
  alternativeCard: {
    flexGrow: 1,
    paddingHorizontal: 10,
    paddingVertical: SPACING.sm,
    gap: 2,
    borderWidth: 1.5,
  },
  heading: { flexDirection: 'row', alignItems: 'center' },
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
  badges: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.xs },
  flexible: { flex: 1 },
});
