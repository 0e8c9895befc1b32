import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { ThemedText } from '@/components/ui/ThemedText';
import { SPACING } from '@/constants/theme';
import { getDayStartMs } from '@/core/conditions/forecast-days';
import type { Warning } from '@/core/conditions/weather-records';
import { useConditionsColors, useConditionsTime } from '@/hooks/use-conditions';
import { useConditionsFormatter } from '@/hooks/use-conditions-formatter';
import { useLanguage } from '@/hooks/use-settings';
import { useFormatter, useStrings } from '@/hooks/use-strings';

export function WarningCard({ warning }: { warning: Warning }): ReactElement {
  const strings = useStrings().conditions.warnings;
  const language = useLanguage();
  const { formatTime } = useFormatter();
  const { formatDay } = useConditionsFormatter();
  const { fill, text } = useConditionsColors().warningLevel[warning.level];
  const isInForce = useConditionsTime() >= warning.validFromMs;

  function formatEndTime(): string {
    const { validFromMs, validToMs } = warning;
    if (validToMs === null) return strings.openEnded;
    const isSameDay = getDayStartMs(validToMs) === getDayStartMs(validFromMs);
    return isSameDay ? formatTime(validToMs) : formatDay(validToMs, 'dayTime');
  }

  return (
    <Card accessible style={styles.card}>
      <View style={[styles.band, { backgroundColor: fill }]}>
        <MaterialCommunityIcons aria-hidden name="alert" size={18} color={text} />
        <View style={styles.bandText}>
          <ThemedText variant="detailStrong" style={[styles.level, { color: text }]}>
            {strings.levels[warning.level]}
          </ThemedText>
          {isInForce && (
            <ThemedText variant="heading" style={{ color: text }}>
              {strings.inForce}
            </ThemedText>
          )}
        </View>
      </View>
      <View style={styles.body}>
        <ThemedText variant="bodyStrong">
          {[warning.area[language], warning.headline[language]].filter(Boolean).join(': ')}
        </ThemedText>
        <ThemedText variant="captionStrong" color="textMuted">
          {formatDay(warning.validFromMs, 'dayTime')} – {formatEndTime()}
        </ThemedText>
        <ThemedText variant="detail">{warning.text[language]}</ThemedText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 6,
  },
  bandText: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  level: { flexGrow: 1, flexShrink: 1 },
  body: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
