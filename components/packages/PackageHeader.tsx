import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '@/components/ui/IconTile';
import { SplitRow } from '@/components/ui/SplitRow';
import { ThemedText } from '@/components/ui/ThemedText';
import { SPACING } from '@/constants/theme';
import type { MapPackage } from '@/core/packages/map-package';
import { useFormatter, useStrings } from '@/hooks/use-strings';
import { SampleLabel } from './SampleLabel';

const PACKAGE_TILES = {
  base: { icon: 'map', color: 'teal' },
  detailed: { icon: 'terrain', color: 'brown' },
} as const;

export function PackageHeader({ mapPackage: { id, entry } }: { mapPackage: MapPackage }): ReactElement {
  const { packages } = useStrings();
  const { formatBytes } = useFormatter();
  return (
    <>
      <View style={styles.header}>
        <IconTile {...PACKAGE_TILES[id]} size={44} />
        <View style={styles.text}>
          <SplitRow>
            <ThemedText role="heading" variant="subtitle">
              {packages.names[id]}
            </ThemedText>
            {entry && <ThemedText variant="bodyStrong">{formatBytes(entry.sizeBytes)}</ThemedText>}
          </SplitRow>
          <ThemedText variant="detail" color="textMuted">
            {packages.descriptions[id]}
          </ThemedText>
        </View>
      </View>
      {entry?.isSample && <SampleLabel />}
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1 },
});
