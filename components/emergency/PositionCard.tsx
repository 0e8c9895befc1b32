import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Notice } from '@/components/ui/Notice';
import { StatGrid } from '@/components/ui/StatGrid';
import { ThemedText } from '@/components/ui/ThemedText';
import { formatDecimalDegrees, formatDegreesMinutes } from '@/core/geo/format-coordinates';
import { isFixAccurate, isFixStale, type Fix } from '@/core/location/fix';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useFormatter, useStrings } from '@/hooks/use-strings';
import { MISSING_VALUE, type Formatter } from '@/locales/formatter';

export function formatAccuracy({ accuracyM }: Fix, formatter: Formatter): string {
  return accuracyM === null ? MISSING_VALUE : `±${formatter.formatDistance(accuracyM)}`;
}

function CoordinateBlock({ label, text }: { label: string; text: string }): ReactElement {
  return (
    <View>
      <ThemedText variant="heading" color="textMuted">
        {label}
      </ThemedText>
      <ThemedText variant="display">{text.replace(', ', ',\n')}</ThemedText>
    </View>
  );
}

/** Shows any fix, however old or inaccurate, together with its age and accuracy. */
export function PositionCard({ fix }: { fix: Fix }): ReactElement {
  const { emergency } = useStrings();
  const formatter = useFormatter();
  const nowMs = useCurrentTime(5000);
  const age = formatter.formatAge(fix.timeMs, nowMs);
  const stats = [
    { label: emergency.accuracy, value: formatAccuracy(fix, formatter) },
    { label: emergency.altitude, value: formatter.formatElevation(fix.altitudeM) },
    { label: emergency.fixAge, value: age },
  ];
  return (
    <Card>
      {isFixStale(fix, nowMs) && <Notice tone="warning" message={emergency.staleFix(age)} />}
      {!isFixAccurate(fix) && <Notice tone="warning" message={emergency.inaccurateFix} />}
      <CoordinateBlock label={emergency.degreesMinutes} text={formatDegreesMinutes(fix)} />
      <CoordinateBlock label={emergency.decimalDegrees} text={formatDecimalDegrees(fix)} />
      <Divider />
      <StatGrid stats={stats} />
    </Card>
  );
}
