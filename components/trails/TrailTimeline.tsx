import { compact } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { HAZARD_ICONS } from '@/components/planner/hazard-icons';
import { MAX_NAME_FONT_SCALE } from '@/components/tracks/name-font-scale';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { SectionHeading } from '@/components/ui/ListSection';
import { ThemedText } from '@/components/ui/ThemedText';
import { PLACE_SYMBOLS } from '@/constants/place-symbols';
import { SPACING } from '@/constants/theme';
import type { Trail } from '@/core/trails/trail';
import { listTrailStops, type TrailStop } from '@/core/trails/trail-stops';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useFormatter, useStrings } from '@/hooks/use-strings';
import { useTheme } from '@/hooks/use-theme';
import { joinLabels } from './trail-text';

/** A hut nearer than this is in plain sight of the trail. */
const MIN_MENTIONED_OFFSET_M = 100;

const STOP_SYMBOLS = {
  trailhead: { icon: 'hiking', color: 'teal' },
  hut: PLACE_SYMBOLS.hut,
  shelter: PLACE_SYMBOLS.shelter,
  ford: { icon: HAZARD_ICONS.ford, color: 'danger' },
  end: { icon: 'flag-checkered', color: 'teal' },
} as const;

function StopRow({ types, name, distanceFromStartM, distanceFromTrailM }: TrailStop): ReactElement {
  const { trails, search, planner } = useStrings();
  const { formatDistance, formatQuantity } = useFormatter();
  const isLargeText = useIsLargeText();
  const ruleColor = { backgroundColor: useTheme().colors.border };
  const typeLabels = {
    trailhead: trails.trailhead,
    hut: search.categories.hut,
    shelter: search.categories.shelter,
    ford: planner.hazards.types.ford,
    end: trails.end,
  };
  const labels = types.map((type) => typeLabels[type]);
  const isFord = types[0] === 'ford';
  const distance = formatQuantity(distanceFromStartM / 1000, 'km', 1);
  const captions = compact([
    isLargeText && distance,
    ...(name ? labels : []),
    distanceFromTrailM >= MIN_MENTIONED_OFFSET_M && trails.offTrail(formatDistance(distanceFromTrailM)),
  ]);

  return (
    <View accessible role="listitem" style={styles.row}>
      <View style={styles.rail}>
        <View style={[styles.rule, types[0] !== 'trailhead' && ruleColor]} />
        <IconTile {...STOP_SYMBOLS[types.at(-1)!]} size={isFord ? 22 : 30} />
        <View style={[styles.rule, types[0] !== 'end' && ruleColor]} />
      </View>
      <View style={styles.text}>
        <ThemedText variant={isFord ? 'detail' : 'bodyStrong'} maxFontSizeMultiplier={MAX_NAME_FONT_SCALE}>
          {name ?? joinLabels(labels)}
        </ThemedText>
        {captions.length > 0 && (
          <ThemedText variant="caption" color="textMuted">
            {joinLabels(captions)}
          </ThemedText>
        )}
      </View>
      {!isLargeText && (
        <ThemedText variant="detail" color="textMuted">
          {distance}
        </ThemedText>
      )}
    </View>
  );
}

/** The trail's ends, huts and fords in walking order, each with its distance from the trailhead. */
export function TrailTimeline({ trail }: { trail: Trail }): ReactElement {
  const { trails } = useStrings();
  return (
    <View>
      <SectionHeading title={trails.alongTheWay} />
      <Card role="list" style={styles.card}>
        {listTrailStops(trail).map((stop, index) => (
          <StopRow key={index} {...stop} />
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  rail: { width: 30, alignSelf: 'stretch', alignItems: 'center' },
  rule: { flex: 1, width: 2, minHeight: 6 },
  text: { flex: 1, paddingVertical: 6 },
});
