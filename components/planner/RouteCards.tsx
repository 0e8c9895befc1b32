import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { WARNING_TONES } from '@/components/conditions/route/RouteWeatherNotice';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { RoadShield } from '@/components/ui/RoadShield';
import { ThemedText } from '@/components/ui/ThemedText';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING, type TextVariant } from '@/constants/theme';
import type { RouteAlternatives } from '@/core/planner/plan-route';
import type { AlternativeId } from '@/core/planner/planner-state';
import {
  countHazards,
  getMainRoadNumbers,
  getRoadCaution,
  getUnreachedWaypoints,
  isMajorWarning,
} from '@/core/planner/route-summary';
import type { Route } from '@/core/routing/route';
import { useIsFeedOutdated } from '@/hooks/use-conditions';
import { usePlannerState } from '@/hooks/use-planner';
import { useRouteWeatherWarnings } from '@/hooks/use-route-weather-warnings';
import { useServices } from '@/hooks/use-services';
import { useFormatter, useStrings } from '@/hooks/use-strings';
import { useTheme } from '@/hooks/use-theme';
import { HazardBadges, RouteBadge } from './HazardBadges';

/** What a user must know before Navigate, even if they never expand the sheet. */
function RouteBadges({ route }: { route: Route }): ReactElement {
  const { badges } = useStrings().planner;
  const { levels } = useStrings().conditions.warnings;
  const weatherLevel = useRouteWeatherWarnings(route)[0]?.level;
  const isRoadDataOutdated = useIsFeedOutdated('roadReports') && route.segmentSpans.length > 0;
  const roadCaution = getRoadCaution(route);
  return (
    <>
      <HazardBadges {...countHazards(route.hazards)} />
      {weatherLevel && (
        <RouteBadge icon="weather-windy" label={levels[weatherLevel]} tone={WARNING_TONES[weatherLevel]} />
      )}
      {route.warnings.some(({ type }) => type === 'glacier') && (
        <RouteBadge icon="snowflake-alert" label={badges.glacier} />
      )}
      {getUnreachedWaypoints(route).some(isMajorWarning) && (
        <RouteBadge icon="map-marker-alert-outline" label={badges.stopsShort} tone="warning" />
      )}
      {route.warnings.some(({ type }) => type === 'ferry') && (
        <RouteBadge icon="ferry" label={badges.ferry} tone="warning" />
      )}
      {roadCaution && <RouteBadge icon="alert-outline" label={badges[roadCaution]} tone="warning" />}
      {isRoadDataOutdated && (
        <RouteBadge icon="clock-alert-outline" label={badges.outdatedRoadData} tone="warning" />
      )}
    </>
  );
}

function RouteFigures({ route, variant }: { route: Route; variant: TextVariant }): ReactElement {
  const { formatDistance, formatDuration } = useFormatter();
  return (
    <View style={styles.figures}>
      <ThemedText variant={variant}>{formatDuration(route.durationS)}</ThemedText>
      <ThemedText variant="bodyStrong" color="textMuted">
        {formatDistance(route.distanceM)}
      </ThemedText>
    </View>
  );
}

function SingleRouteCard({ route }: { route: Route }): ReactElement {
  return (
    <Card accessible style={styles.singleCard}>
      <RouteFigures route={route} variant="figure" />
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
  const isSelected = usePlannerState((state) => state.alternativeId === id);
  const color = isSelected ? 'tint' : 'textMuted';
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={() => planner.selectAlternative(id)}>
      <Card style={[styles.alternativeCard, { borderColor: isSelected ? colors.tint : colors.border }]}>
        <View style={styles.flexible}>
          <RouteFigures route={route} variant="subtitle" />
          <View style={styles.badges}>
            <ThemedText variant="detailStrong" color={color} style={styles.alternativeName}>
              {strings[id]}
            </ThemedText>
            <RouteBadges route={route} />
          </View>
        </View>
        <Icon name={isSelected ? 'check-circle' : 'circle-outline'} size={22} color={color} />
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
      <ThemedText variant="captionStrong" color="textMuted" style={styles.difference}>
        {`${strings.primary}: ${distanceText}, ${durationText}`}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  singleCard: { paddingVertical: SPACING.md, gap: SPACING.xs },
  comparison: { gap: SPACING.xs },
  alternatives: { gap: 6 },
  alternativeCard: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.xs,
    paddingBottom: 6,
    gap: 0,
    borderWidth: 1.5,
  },
  alternativeName: { marginRight: SPACING.xs },
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
  badges: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.xs },
  difference: { textAlign: 'center' },
  flexible: { flex: 1 },
});
