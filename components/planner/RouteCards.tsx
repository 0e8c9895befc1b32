import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { RoadShield } from '@/components/ui/RoadShield';
import { ThemedText } from '@/components/ui/ThemedText';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING, type TextVariant } from '@/constants/theme';
import type { RouteAlternatives } from '@/core/planner/plan-route';
import type { AlternativeId } from '@/core/planner/planner-state';
import { getMainRoadNumbers } from '@/core/planner/route-summary';
import type { Route } from '@/core/routing/route';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import { usePlannerState } from '@/hooks/use-planner';
import { useServices } from '@/hooks/use-services';
import { useFormatter, useStrings } from '@/hooks/use-strings';
import { useTheme } from '@/hooks/use-theme';
import { RouteBadges } from './RouteBadges';

const ALTERNATIVE_IDS: AlternativeId[] = ['primary', 'mainRoad'];
/** Keeps Navigate inside the collapsed sheet. */
const MAX_COMPACT_FONT_SCALE = 1.3;

type Routes = Record<AlternativeId, Route>;

function RouteFigures({ route, variant }: { route: Route; variant: TextVariant }): ReactElement {
  const { formatDistance, formatDuration } = useFormatter();
  return (
    <View style={styles.figures}>
      <ThemedText variant={variant} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {formatDuration(route.durationS)}
      </ThemedText>
      <ThemedText variant="bodyStrong" color="textMuted" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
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

interface AlternativeCardProps {
  id: AlternativeId;
  route: Route;
  /** Half as wide, with the name and the duration only. */
  isCompact: boolean;
}

function AlternativeCard({ id, route, isCompact }: AlternativeCardProps): ReactElement {
  const { planner } = useServices();
  const { colors } = useTheme();
  const strings = useStrings().planner.alternatives;
  const { formatDuration } = useFormatter();
  const isSelected = usePlannerState((state) => state.alternativeId === id);
  const color = isSelected ? 'tint' : 'textMuted';
  const radioIcon = isSelected ? 'check-circle' : 'circle-outline';
  const cardStyle = [styles.alternativeCard, { borderColor: isSelected ? colors.tint : colors.border }];
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => planner.selectAlternative(id)}
      style={isCompact && styles.flexible}
    >
      {isCompact ? (
        <Card style={[cardStyle, styles.compactCard]}>
          <View style={styles.row}>
            <ThemedText
              variant="detailStrong"
              color={color}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              style={styles.flexible}
            >
              {strings[id]}
            </ThemedText>
            <Icon name={radioIcon} size={18} color={color} />
          </View>
          <ThemedText variant="bodyStrong" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {formatDuration(route.durationS)}
          </ThemedText>
        </Card>
      ) : (
        <Card style={[cardStyle, styles.row]}>
          <View style={styles.flexible}>
            <RouteFigures route={route} variant="subtitle" />
            <View style={styles.badges}>
              <ThemedText variant="detailStrong" color={color} style={styles.badgesLabel}>
                {strings[id]}
              </ThemedText>
              <RouteBadges route={route} />
            </View>
          </View>
          <Icon name={radioIcon} size={22} color={color} />
        </Card>
      )}
    </Touchable>
  );
}

function RouteDifference({ routes: { primary, mainRoad } }: { routes: Routes }): ReactElement {
  const strings = useStrings().planner.alternatives;
  const { formatDistance, formatDuration } = useFormatter();
  const distance = formatDistance(Math.abs(primary.distanceM - mainRoad.distanceM));
  const duration = formatDuration(Math.abs(primary.durationS - mainRoad.durationS));
  const distanceText =
    primary.distanceM > mainRoad.distanceM ? strings.further(distance) : strings.shorter(distance);
  const durationText =
    primary.durationS > mainRoad.durationS ? strings.slower(duration) : strings.quicker(duration);
  return (
    <ThemedText
      variant="captionStrong"
      color="textMuted"
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      style={styles.difference}
    >
      {`${strings.primary}: ${distanceText}, ${durationText}`}
    </ThemedText>
  );
}

/** In a short window the cards are side by side, above the selected route's distance and badges. */
function AlternativeCards({ routes }: { routes: Routes }): ReactElement {
  const strings = useStrings().planner.alternatives;
  const { formatDistance } = useFormatter();
  const isCompact = useIsShortWindow();
  const selectedRoute = routes[usePlannerState((state) => state.alternativeId)];
  return (
    <View style={styles.comparison}>
      <View
        role="radiogroup"
        aria-label={strings.label}
        style={[styles.alternatives, isCompact && styles.compactAlternatives]}
      >
        {ALTERNATIVE_IDS.map((id) => (
          <AlternativeCard key={id} id={id} route={routes[id]} isCompact={isCompact} />
        ))}
      </View>
      <RouteDifference routes={routes} />
      {isCompact && (
        <View accessible style={[styles.badges, styles.centredBadges]}>
          <ThemedText
            variant="detailStrong"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.badgesLabel}
          >
            {formatDistance(selectedRoute.distanceM)}
          </ThemedText>
          <RouteBadges route={selectedRoute} />
        </View>
      )}
    </View>
  );
}

export function RouteCards({ primary, mainRoad }: Pick<RouteAlternatives, AlternativeId>): ReactElement {
  if (!mainRoad) return <SingleRouteCard route={primary.route} />;
  return <AlternativeCards routes={{ primary: primary.route, mainRoad: mainRoad.route }} />;
}

const styles = StyleSheet.create({
  singleCard: { paddingVertical: SPACING.md, gap: SPACING.xs },
  comparison: { gap: SPACING.xs },
  alternatives: { gap: 6 },
  compactAlternatives: { flexDirection: 'row' },
  alternativeCard: {
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.xs,
    paddingBottom: 6,
    gap: 0,
    borderWidth: 1.5,
  },
  compactCard: { flexGrow: 1, paddingRight: 6 },
  row: { flexDirection: 'row', alignItems: 'center' },
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
  badges: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.xs },
  centredBadges: { justifyContent: 'center' },
  badgesLabel: { marginRight: SPACING.xs },
  difference: { textAlign: 'center' },
  flexible: { flex: 1 },
});
