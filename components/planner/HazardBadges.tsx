import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ThemedText } from '@/components/ui/ThemedText';
import { RADIUS, SPACING } from '@/constants/theme';
import type { HazardCounts } from '@/core/planner/route-summary';
import { useStrings } from '@/hooks/use-strings';
import { useTheme } from '@/hooks/use-theme';
import { HAZARD_ICONS } from './hazard-icons';

interface RouteBadgeProps {
  icon: IconName;
  label: string;
  tone?: 'danger' | 'warning';
}

export function RouteBadge({ icon, label, tone = 'danger' }: RouteBadgeProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tone}Fill`] }]}>
      <Icon name={icon} size={14} color={tone} />
      <ThemedText variant="captionStrong" color={tone} maxFontSizeMultiplier={1.4} style={styles.label}>
        {label}
      </ThemedText>
    </View>
  );
}

/** Renders into the caller's wrapping row. */
export function HazardBadges({ fordCount, closureCount, impassableCount }: HazardCounts): ReactElement {
  const strings = useStrings().planner.hazards;
  return (
    <>
      {closureCount > 0 && (
        <RouteBadge icon={HAZARD_ICONS.closed} label={strings.closureCount(closureCount)} />
      )}
      {impassableCount > 0 && (
        <RouteBadge icon={HAZARD_ICONS.impassable} label={strings.impassableCount(impassableCount)} />
      )}
      {fordCount > 0 && <RouteBadge icon={HAZARD_ICONS.ford} label={strings.fordCount(fordCount)} />}
    </>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: RADIUS.sm,
  },
  label: { flexShrink: 1 },
});
