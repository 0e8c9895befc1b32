import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SplitRow } from '@/components/ui/SplitRow';
import { ThemedText } from '@/components/ui/ThemedText';
import { getProgressFraction, type MapPackage } from '@/core/packages/map-package';
import { useFormatter, useStrings } from '@/hooks/use-strings';
import { formatPercent } from './package-status';

export function DownloadProgress({ mapPackage }: { mapPackage: MapPackage }): ReactElement {
  const { packages } = useStrings();
  const { formatBytes, formatDuration, formatQuantity } = useFormatter();
  const { id, state, bytesReceived, downloadBytes, bytesPerSecond, remainingS } = mapPackage;

  function formatRate(rate: number): string {
    return rate < 1e6 ? formatQuantity(rate / 1000, 'kB') : formatBytes(rate);
  }

  const stateText = (
    <ThemedText variant="detailStrong" aria-live="polite">
      {packages.states[state]}
    </ThemedText>
  );
  const sizeText = (
    <ThemedText variant="caption" color="textMuted">
      {packages.progress(formatBytes(bytesReceived), formatBytes(downloadBytes))}
    </ThemedText>
  );
  // After a failed verification, the bar would be full and green.
  if (state === 'failed')
    return (
      <SplitRow>
        {stateText}
        {sizeText}
      </SplitRow>
    );

  return (
    <View style={styles.container}>
      <SplitRow>
        {stateText}
        <ThemedText variant="detailStrong">{formatPercent(mapPackage)}</ThemedText>
      </SplitRow>
      <ProgressBar label={packages.names[id]} fraction={getProgressFraction(mapPackage)} />
      <SplitRow>
        {sizeText}
        {bytesPerSecond !== null && remainingS !== null && (
          <ThemedText variant="caption" color="textMuted">
            {packages.speed(formatRate(bytesPerSecond), formatDuration(remainingS))}
          </ThemedText>
        )}
      </SplitRow>
      {state === 'downloading' && (
        <ThemedText variant="caption" color="textMuted">
          {packages.keepOpen}
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: 6 } });
