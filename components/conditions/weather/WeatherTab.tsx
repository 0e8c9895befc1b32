import { useMemo, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { FeedSection } from '@/components/conditions/FeedSection';
import { NearestForecast } from '@/components/conditions/NearestForecast';
import { NoDataState } from '@/components/conditions/NoDataState';
import { ProviderCredit } from '@/components/conditions/ProviderCredit';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { SPACING } from '@/constants/theme';
import { joinStationWeather } from '@/core/conditions/station-weather';
import { sortByDistance } from '@/core/geo/sort-by-distance';
import { useConditionsTime, useCurrentWarnings, useFeedRows, useFeedSnapshot } from '@/hooks/use-conditions';
import { useReferencePoints } from '@/hooks/use-reference-points';
import { useStrings } from '@/hooks/use-strings';
import { StationRow } from './StationRow';
import { WarningList } from './WarningList';

const STATION_COUNTS = { collapsed: 8, expanded: 30 };

export function WeatherTab(): ReactElement {
  const strings = useStrings().conditions;
  const nowMs = useConditionsTime();
  const { mapCenter } = useReferencePoints();
  const hasWarningData = useFeedSnapshot('warnings') !== null;
  const warnings = useCurrentWarnings();
  const stations = useFeedRows('stations');
  const observations = useFeedRows('observations');
  const forecasts = useFeedRows('forecasts');
  const [isExpanded, setIsExpanded] = useState(false);
  const nearbyStations = useMemo(
    () => sortByDistance(joinStationWeather(stations, observations, forecasts), mapCenter),
    [stations, observations, forecasts, mapCenter],
  );

  if (stations.length === 0 && !hasWarningData) return <NoDataState name="stations" />;
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <WarningList warnings={warnings} emptyTitle={strings.warnings.none} />
      <NearestForecast point={mapCenter} />
      <FeedSection
        title={strings.weather.stations}
        name={stations.length > 0 && observations.length > 0 ? 'observations' : 'forecasts'}
      >
        <ListSection>
          {nearbyStations
            .slice(0, STATION_COUNTS[isExpanded ? 'expanded' : 'collapsed'])
            .map(({ item, distanceM }) => (
              <StationRow key={item.id} station={item} distanceM={distanceM} nowMs={nowMs} />
            ))}
          {!isExpanded && nearbyStations.length > STATION_COUNTS.collapsed && (
            <ListRow
              title={strings.weather.showMore}
              titleColor="tint"
              trailing={null}
              onPress={() => setIsExpanded(true)}
            />
          )}
        </ListSection>
      </FeedSection>
      <ProviderCredit provider="weather" name="observations" />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: SPACING.lg, gap: SPACING.md } });
