import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { IconButton } from '@/components/ui/IconButton';
import { ThemedText } from '@/components/ui/ThemedText';
import { SPACING, TYPOGRAPHY } from '@/constants/theme';
import { selectPlannedRoute } from '@/core/planner/planner-state';
import { canAddViaPoint } from '@/core/planner/waypoints';
import { MAX_VIA_POINT_COUNT, type RouteLeg } from '@/core/routing/route';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { usePlannerState } from '@/hooks/use-planner';
import { useServices } from '@/hooks/use-services';
import { useFormatter, useStrings } from '@/hooks/use-strings';
import { useTheme } from '@/hooks/use-theme';
import { DISC_SIZE, WaypointRow } from './WaypointRow';

function LegConnector({ leg }: { leg: RouteLeg | undefined }): ReactElement {
  const { colors } = useTheme();
  const { formatDistance, formatDuration } = useFormatter();
  return (
    <View style={[styles.leg, { borderColor: colors.border }]}>
      {leg && (
        <ThemedText variant="caption" color="textMuted" maxFontSizeMultiplier={1.4}>
          {`${formatDistance(leg.distanceM)} · ${formatDuration(leg.durationS)}`}
        </ThemedText>
      )}
      <View style={styles.flexible}>
        <Divider />
      </View>
    </View>
  );
}

export function WaypointList(): ReactElement {
  const { planner } = useServices();
  const strings = useStrings().planner.waypoints;
  const navigation = useAppNavigation();
  const waypoints = usePlannerState((state) => state.waypoints);
  const legs = usePlannerState((state) =>
    state.isComputing ? undefined : selectPlannedRoute(state)?.route.legs,
  );

  return (
    <Card style={styles.card}>
      <View style={styles.rows}>
        {waypoints.map((waypoint, index) => (
          <Fragment key={index}>
            {index > 0 && <LegConnector leg={legs?.[index - 1]} />}
            <WaypointRow waypoint={waypoint} index={index} waypointCount={waypoints.length} />
          </Fragment>
        ))}
      </View>
      <Divider />
      <View style={styles.actions}>
        {canAddViaPoint(waypoints) ? (
          <Button
            label={strings.addVia}
            icon="plus"
            variant="text"
            onPress={() =>
              navigation.navigate('WaypointSearch', {
                waypointIndex: waypoints.length - 1,
                isInsertion: true,
              })
            }
            style={styles.addButton}
          />
        ) : (
          <ThemedText variant="detail" color="textMuted" style={styles.limit}>
            {strings.limit(MAX_VIA_POINT_COUNT)}
          </ThemedText>
        )}
        <View style={styles.listActions}>
          <IconButton
            icon="swap-vertical"
            label={strings.reverse}
            color="tint"
            onPress={() => planner.editWaypoints({ type: 'reverse' })}
          />
          <IconButton
            icon="eraser"
            label={strings.clear}
            color="tint"
            onPress={() => planner.editWaypoints({ type: 'clear' })}
          />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  rows: { paddingVertical: SPACING.xs },
  leg: {
    minHeight: TYPOGRAPHY.caption.lineHeight,
    marginVertical: -SPACING.xs,
    marginLeft: SPACING.lg + DISC_SIZE / 2 - 1,
    paddingLeft: SPACING.md + DISC_SIZE / 2 - 1,
    borderLeftWidth: 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    pointerEvents: 'none',
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  listActions: { flexDirection: 'row', marginLeft: 'auto' },
  addButton: { gap: 14, paddingRight: 0, maxWidth: '100%' },
  limit: { paddingLeft: SPACING.lg, paddingVertical: SPACING.sm },
  flexible: { flex: 1 },
});
