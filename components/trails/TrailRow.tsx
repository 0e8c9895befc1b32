import { compact } from 'es-toolkit/array';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineFigures } from '@/components/tracks/LineFigures';
import { LineThumbnail } from '@/components/tracks/LineThumbnail';
import { MAX_NAME_FONT_SCALE } from '@/components/tracks/name-font-scale';
import { Icon } from '@/components/ui/Icon';
import { ThemedText } from '@/components/ui/ThemedText';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';
import type { LatLon } from '@/core/geo/lat-lon';
import { getDistanceM } from '@/core/geo/measure';
import { getRoundedWalkingTimeS, type TrailListItem } from '@/core/trails/trail';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useFormatter, useStrings } from '@/hooks/use-strings';
import { joinLabels, listCourseLabels } from './trail-text';

interface TrailRowProps {
  trail: TrailListItem;
  /** When given, the row says how far the trailhead is from this point. */
  origin: LatLon | null;
}

export const TrailRow = memo(function TrailRow({ trail, origin }: TrailRowProps): ReactElement {
  const strings = useStrings();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const captions = compact([
    origin && strings.trails.distanceAway(formatter.formatDistance(getDistanceM(origin, trail.trailhead))),
    ...listCourseLabels(trail, strings),
    trail.hutCount > 0 && strings.trails.hutCount(trail.hutCount),
    trail.fordCount > 0 && strings.planner.hazards.fordCount(trail.fordCount),
  ]);

  return (
    <Touchable onPress={() => navigation.navigate('TrailDetail', { trailId: trail.id })} style={styles.row}>
      <LineThumbnail path={trail.thumbnailPath} size={62} />
      <View style={styles.text}>
        <ThemedText variant="bodyStrong" numberOfLines={2} maxFontSizeMultiplier={MAX_NAME_FONT_SCALE}>
          {trail.name}
        </ThemedText>
        <LineFigures
          distanceM={trail.lengthM}
          durationS={getRoundedWalkingTimeS(trail)}
          ascentM={trail.ascentM}
        />
        <ThemedText variant="caption" color="textMuted">
          {joinLabels(captions)}
        </ThemedText>
      </View>
      <Icon name="chevron-right" size={20} color="textMuted" />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: SPACING.md, gap: SPACING.md },
  text: { flex: 1, gap: 1, marginRight: -SPACING.md },
});
