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
import { LineFigures } from './LineFigures';
import { LineThumbnail } from './LineThumbnail';
import { MAX_NAME_FONT_SCALE } from './name-font-scale';

interface SavedItemCardProps {
  item: SavedItem;
  onOpenMenu(item: SavedItem): void;
}

export const SavedItemCard = memo(function SavedItemCard({
  item,
  onOpenMenu,
}: SavedItemCardProps): ReactElement {
  const { tracks } = useStrings();
  const { formatDate } = useFormatter();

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
      <ThemedText variant="bodyStrong" numberOfLines={2} maxFontSizeMultiplier={MAX_NAME_FONT_SCALE}>
        {item.name}
      </ThemedText>
      <LineFigures distanceM={item.distanceM} durationS={item.durationS} ascentM={item.ascentM} />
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
  caption: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  text: { flex: 1 },
});
