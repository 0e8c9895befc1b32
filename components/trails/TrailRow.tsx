import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineThumbnail } from '@/components/tracks/LineThumbnail';
import { Icon } from '@/components/ui/Icon';
import { ThemedText } from '@/components/ui/ThemedText';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';
import type { LatLon } from '@/core/geo/lat-lon';
import { getDistanceM } from '@/core/geo/measure';
import type { TrailListItem } from '@/core/trails/trail';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useFormatter, useStrings } from '@/hooks/use-strings';
import { formatWalkingTime, listCourseLabels } from './trail-text';

interface TrailRowProps {
  trail: TrailListItem;
  /** When given, the row says how far the trailhead is from this point. */
  origin: LatLon | null;
}

export const TrailRow = memo(function TrailRow({ trail, origin }: TrailRowProps): ReactElement {
  const strings = useStrings();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const ascent = formatter.formatElevation(trail.ascentM);
  const captions = [
    origin && strings.trails.distanceAway(formatter.formatDistance(getDistanceM(origin, trail.trailhead))),
    ...listCourseLabels(trail, strings),
    trail.hutCount > 0 && strings.trails.hutCount(trail.hutCount),
    trail.fordCount > 0 && strings.planner.hazards.fordCount(trail.fordCount),
  ].filter(Boolean);

  return (
    <Touchable onPress={() => navigation.navigate('TrailDetail', { trailId: trail.id })} style={styles.row}>
      <LineThumbnail path={trail.thumbnailPath} size={62} />
      <View style={styles.text}>
        <ThemedText variant="bodyStrong" numberOfLines={2}>
          {trail.name}
        </ThemedText>
        <View style={styles.figures}>
          <ThemedText variant="detail">{formatter.formatDistance(trail.lengthM)}</ThemedText>
          <ThemedText variant="detail">{formatWalkingTime(trail, formatter)}</ThemedText>
          <ThemedText variant="detail" aria-label={`${strings.common.ascent} ${ascent}`}>
            ↑{ascent}
          </ThemedText>
        </View>
        <ThemedText variant="caption" color="textMuted">
          {captions.join(' · ')}
        </ThemedText>
      </View>
      <Icon name="chevron-right" size={20} color="textMuted" />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: SPACING.md },
  text: { flex: 1, gap: 1, marginLeft: SPACING.md },
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
});
