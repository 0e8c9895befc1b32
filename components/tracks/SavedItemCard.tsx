import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { VEHICLE_ICONS } from '@/components/planner/vehicle-icons';
import { Icon } from '@/components/ui/Icon';
import { ThemedText } from '@/components/ui/ThemedText';
import { SPACING } from '@/constants/theme';
import type { SavedItem } from '@/core/tracks/saved-items';
import { useFormatter, useStrings } from '@/hooks/use-strings';
import { LINE_ICONS } from './line-icons';
import { LineCard } from './LineCard';
import { LineThumbnail } from './LineThumbnail';

interface SavedItemCardProps {
  item: SavedItem;
  onOpenMenu(item: SavedItem): void;
}

export const SavedItemCard = memo(function SavedItemCard({
  item,
  onOpenMenu,
}: SavedItemCardProps): ReactElement {
  const { common, tracks } = useStrings();
  const { formatDate, formatDistance, formatDuration, formatElevation } = useFormatter();

  return (
    <LineCard
      line={item}
      leading={<LineThumbnail path={item.thumbnailPath} />}
      trailingAction={{
        icon: 'dots-vertical',
        label: tracks.moreActions(item.name),
        onPress: () => onOpenMenu(item),
      }}
    >
      <ThemedText variant="bodyStrong" numberOfLines={2}>
        {item.name}
      </ThemedText>
      <View style={styles.figures}>
        <ThemedText variant="detail">{formatDistance(item.distanceM)}</ThemedText>
        <ThemedText variant="detail">{formatDuration(item.durationS)}</ThemedText>
        {item.ascentM !== null && (
          <ThemedText variant="detail" aria-label={`${common.ascent} ${formatElevation(item.ascentM)}`}>
            ↑{formatElevation(item.ascentM)}
          </ThemedText>
        )}
      </View>
      <View style={styles.caption}>
        <Icon
          name={item.vehicle ? VEHICLE_ICONS[item.vehicle] : LINE_ICONS.track}
          size={15}
          color="textMuted"
        />
        <ThemedText variant="caption" color="textMuted" style={styles.text}>
          {tracks.types[item.type]} · {formatDate(item.timeMs)}
        </ThemedText>
      </View>
    </LineCard>
  );
});

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  caption: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  text: { flex: 1 },
});
