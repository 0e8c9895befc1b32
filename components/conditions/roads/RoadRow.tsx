import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '@/components/ui/IconTile';
import { RoadShield } from '@/components/ui/RoadShield';
import { ThemedText } from '@/components/ui/ThemedText';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';
import type { RoadListItem } from '@/core/conditions/road-list';
import { getNoticePosition } from '@/core/conditions/road-records';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useLanguage } from '@/hooks/use-settings';
import { useShowConditionOnMap } from '@/hooks/use-show-condition-on-map';
import { useStrings } from '@/hooks/use-strings';
import { getNoticeAppearance, getStatusAppearance } from './road-appearance';

interface RoadRowProps {
  item: RoadListItem;
  isOutdated: boolean;
}

export const RoadRow = memo(function RoadRow({ item, isOutdated }: RoadRowProps): ReactElement {
  const { common, conditions } = useStrings();
  const language = useLanguage();
  const isLargeText = useIsLargeText();
  const showOnMap = useShowConditionOnMap();
  const isNotice = item.type === 'notice';
  const { tile, textColor } = isNotice
    ? getNoticeAppearance(item.notice, isOutdated)
    : getStatusAppearance(item.report, isOutdated);
  const summary = (isNotice ? item.notice.title : item.report.note)[language];
  const details = isNotice ? item.notice.text[language] : '';
  const roadNumber = item.segment?.roadNumbers[0];

  const content = (
    <>
      <View style={styles.tile}>
        <IconTile {...tile} />
      </View>
      <View style={styles.body}>
        <View style={isLargeText ? styles.stackedHeader : styles.header}>
          <View style={styles.title}>
            <ThemedText color={isOutdated ? 'textMuted' : 'text'}>
              {item.roadName || conditions.roads.unnamed}
            </ThemedText>
            <ThemedText variant="detailStrong" color={textColor}>
              {summary || conditions.roads.groups[item.group]}
            </ThemedText>
          </View>
          {roadNumber !== undefined && <RoadShield roadNumber={roadNumber} />}
        </View>
        {details !== '' && (
          <ThemedText variant="detail" color="textMuted">
            {details}
          </ThemedText>
        )}
      </View>
    </>
  );

  if (!item.segment && !isNotice)
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  return (
    <Touchable
      accessibilityHint={common.showOnMap}
      onPress={() =>
        showOnMap({ segment: item.segment, point: isNotice ? getNoticePosition(item.notice) : null })
      }
      style={styles.row}
    >
      {content}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  tile: { paddingTop: 6 },
  body: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.md },
  stackedHeader: { alignItems: 'flex-start', gap: SPACING.xs },
  title: { flexShrink: 1, maxWidth: '100%' },
});
