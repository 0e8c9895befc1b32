import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { VEHICLE_ICONS } from '@/components/planner/vehicle-icons';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ThemedText } from '@/components/ui/ThemedText';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';
import type { SavedItem } from '@/core/tracks/saved-items';
import { useOpenLineDetail } from '@/hooks/use-show-line';
import { useFormatter, useStrings } from '@/hooks/use-strings';
import { LINE_ICONS } from './line-icons';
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
  const openDetail = useOpenLineDetail();

  return (
    <Card style={styles.card}>
      <Touchable onPress={() => openDetail(item)} style={styles.summary}>
        <LineThumbnail path={item.thumbnailPath} />
        <View style={styles.text}>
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
        </View>
      </Touchable>
      <IconButton
        icon="dots-vertical"
        color="textMuted"
        label={tracks.moreActions(item.name)}
        onPress={() => onOpenMenu(item)}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0, gap: 0 },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.md,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1, gap: 2 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  caption: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
