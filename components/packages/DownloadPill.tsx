import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SplitRow } from '@/components/ui/SplitRow';
import { ThemedText } from '@/components/ui/ThemedText';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TARGET_SIZE, SPACING } from '@/constants/theme';
import { getPauseReason, getProgressFraction, isIncomplete } from '@/core/packages/map-package';
import { PACKAGE_IDS, type PackageId } from '@/core/packages/package-files';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useMapPackage } from '@/hooks/use-map-package';
import { useStrings } from '@/hooks/use-strings';
import { formatPercent, getPackageStatus } from './package-status';
import { StatusLine } from './StatusLine';

function PackagePill({ packageId }: { packageId: PackageId }): ReactElement | null {
  const { packages } = useStrings();
  const navigation = useAppNavigation();
  const mapPackage = useMapPackage(packageId);
  if (!isIncomplete(mapPackage)) return null;

  const { downloadStatus } = mapPackage;
  const name = packages.names[packageId];
  const status = getPackageStatus(mapPackage, packages);
  return (
    <Touchable
      accessibilityHint={packages.storage.title}
      onPress={() => navigation.navigate('MapStorage')}
      style={styles.target}
    >
      <Card isFloating style={styles.pill}>
        <SplitRow>
          <StatusLine {...status} label={`${name} · ${status.label}`} />
          {downloadStatus ? (
            <ThemedText variant="captionStrong">{formatPercent(mapPackage)}</ThemedText>
          ) : (
            <ThemedText variant="captionStrong" color="tint">
              {packages.actions.repair}
            </ThemedText>
          )}
        </SplitRow>
        {downloadStatus && downloadStatus.type !== 'failed' && (
          <ProgressBar label={name} fraction={getProgressFraction(mapPackage)} />
        )}
        {getPauseReason(mapPackage) === 'mobileData' && (
          <ThemedText variant="captionStrong" color="tint">
            {packages.mobileDataQuestion}
          </ThemedText>
        )}
      </Card>
    </Touchable>
  );
}

/** Shows each unfinished download or damaged package over the map. A press opens map storage. */
export function DownloadPill(): ReactElement[] {
  return PACKAGE_IDS.map((packageId) => <PackagePill key={packageId} packageId={packageId} />);
}

const styles = StyleSheet.create({
  target: { maxWidth: 280 },
  pill: {
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    gap: 6,
  },
});
