import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SplitRow } from '@/components/ui/SplitRow';
import { ThemedText } from '@/components/ui/ThemedText';
import type { CatalogEntry } from '@/core/packages/catalog';
import type { MapPackage } from '@/core/packages/map-package';
import { useFormatter, useStrings } from '@/hooks/use-strings';
import { formatDataDate } from './package-status';

function DetailRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`}>
      <SplitRow>
        <ThemedText variant="detail" color="textMuted">
          {label}
        </ThemedText>
        <ThemedText variant="detail">{value}</ThemedText>
      </SplitRow>
    </View>
  );
}

interface PackageDetailsProps extends Pick<MapPackage, 'updateEntry' | 'installedAtMs'> {
  entry: CatalogEntry;
}

export function PackageDetails({ entry, updateEntry, installedAtMs }: PackageDetailsProps): ReactElement {
  const { details, statistics } = useStrings().packages;
  const formatter = useFormatter();
  const { roadLengthKm } = entry.statistics;
  return (
    <View style={styles.rows}>
      <DetailRow label={details.version} value={entry.version} />
      {updateEntry && <DetailRow label={details.newVersion} value={updateEntry.version} />}
      {installedAtMs !== null && (
        <DetailRow label={details.installedAt} value={formatter.formatDate(installedAtMs)} />
      )}
      {entry.dataDate !== null && (
        <DetailRow label={details.dataDate} value={formatDataDate(entry.dataDate, formatter)} />
      )}
      <DetailRow label={details.resolution} value={formatter.formatQuantity(entry.demResolutionM, 'm')} />
      {Object.entries(statistics).map(([name, label]) => {
        const value = entry.statistics[name];
        return value ? <DetailRow key={name} label={label} value={formatter.formatNumber(value)} /> : null;
      })}
      {roadLengthKm !== undefined && (
        <DetailRow label={details.roadLength} value={formatter.formatQuantity(roadLengthKm, 'km')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ rows: { gap: 6 } });
