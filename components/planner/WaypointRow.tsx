import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { ThemedText } from '@/components/ui/ThemedText';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { getWaypointRole, type WaypointInput } from '@/core/planner/waypoints';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useServices } from '@/hooks/use-services';
import { useStrings } from '@/hooks/use-strings';
import { useTheme } from '@/hooks/use-theme';

export const DISC_SIZE = 24;

interface WaypointRowProps {
  waypoint: WaypointInput;
  index: number;
  waypointCount: number;
}

export function WaypointRow({ waypoint, index, waypointCount }: WaypointRowProps): ReactElement {
  const { planner } = useServices();
  const { colors } = useTheme();
  const strings = useStrings().planner.waypoints;
  const navigation = useAppNavigation();
  const role = getWaypointRole(index, waypointCount);
  const label = waypoint === 'position' ? strings.myPosition : (waypoint?.label ?? strings.choose[role]);
  const hasEditButtons = waypointCount > 2;
  const isFirst = index === 0;
  const connectorColor = { backgroundColor: colors.border };

  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.discColumn}>
        <View style={[styles.connector, !isFirst && connectorColor]} />
        <View
          style={[
            styles.disc,
            { borderColor: colors.tint, backgroundColor: waypoint ? colors.tintSolid : colors.surface },
          ]}
        >
          <ThemedText variant="captionStrong" color={waypoint ? 'onTint' : 'tint'} allowFontScaling={false}>
            {index + 1}
          </ThemedText>
        </View>
        <View style={[styles.connector, role !== 'destination' && connectorColor]} />
      </View>
      <Touchable
        aria-label={waypoint ? `${strings.roles[role]}: ${label}` : label}
        onPress={() => navigation.navigate('WaypointSearch', { waypointIndex: index, isInsertion: false })}
        style={styles.target}
      >
        <ThemedText
          variant="bodyStrong"
          color={waypoint ? 'text' : 'tint'}
          // A single word shrinks instead of breaking.
          numberOfLines={label.includes(' ') ? 2 : 1}
          adjustsFontSizeToFit
          minimumFontScale={0.8}
          maxFontSizeMultiplier={hasEditButtons ? 1.3 : 1.7}
          style={styles.label}
        >
          {label}
        </ThemedText>
      </Touchable>
      {hasEditButtons && (
        <>
          <IconButton
            icon={isFirst ? 'arrow-down' : 'arrow-up'}
            label={isFirst ? strings.moveDown(label) : strings.moveUp(label)}
            color="textMuted"
            onPress={() =>
              planner.editWaypoints({ type: 'move', fromIndex: index, toIndex: isFirst ? 1 : index - 1 })
            }
          />
          <IconButton
            icon="close"
            label={strings.remove(label)}
            color="textMuted"
            onPress={() => planner.editWaypoints({ type: 'remove', index })}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  target: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg + DISC_SIZE + SPACING.md,
  },
  discColumn: { position: 'absolute', top: 0, bottom: 0, left: SPACING.lg, alignItems: 'center' },
  connector: { flex: 1, width: 2 },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { flex: 1, paddingRight: SPACING.xs },
});
