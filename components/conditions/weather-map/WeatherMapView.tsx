import { useQuery } from '@tanstack/react-query';
import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MissingMapState } from '@/components/map/MissingMap';
import { IconButton } from '@/components/ui/IconButton';
import type { ForecastStation } from '@/core/conditions/station-weather';
import { createInterpolationGrid } from '@/core/conditions/weather-map/interpolation-grid';
import { createWeatherFrame } from '@/core/conditions/weather-map/weather-frame';
import {
  createFieldLayers,
  createStationLayers,
  createWeatherBaseStyle,
  STATION_LAYER_ID,
} from '@/core/conditions/weather-map/weather-layers';
import type { WeatherVariable } from '@/core/conditions/weather-records';
import { ICELAND_BOUNDS } from '@/core/geo/lat-lon';
import type { MapOverlay, MapPress } from '@/core/map/map-view';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useMapRenderers } from '@/hooks/use-map-renderers';
import { useMapStyle } from '@/hooks/use-map-style';
import { useFormatter, useStrings } from '@/hooks/use-strings';
import { useTheme } from '@/hooks/use-theme';

const COUNTRY_VIEW = { bounds: ICELAND_BOUNDS, padding: { top: 8, right: 12, bottom: 16, left: 12 } };
const PRESSABLE_LAYER_IDS = [STATION_LAYER_ID];

interface WeatherMapViewProps {
  stations: ForecastStation[];
  variable: WeatherVariable;
  timeMs: number;
}

function useWeatherOverlays({ stations, variable, timeMs }: WeatherMapViewProps): MapOverlay[] {
  const theme = useTheme().name;
  const { formatNumber } = useFormatter();
  const { data: grid } = useQuery({
    queryKey: ['interpolationGrid', stations.map(({ id }) => id).join()],
    queryFn: () => createInterpolationGrid(stations),
  });
  const fieldLayers = useMemo(() => createFieldLayers(variable, theme), [variable, theme]);
  const stationLayers = useMemo(() => createStationLayers(theme), [theme]);

  return useMemo(() => {
    function formatValue(value: number): string {
      if (variable === 'temp') return `${formatNumber(value)}°`;
      return formatNumber(value, variable === 'precip' && value > 0 ? 1 : 0);
    }
    const { field, stationValues } = createWeatherFrame({
      stations,
      grid: grid ?? [],
      variable,
      timeMs,
      formatValue,
    });
    return [
      { id: 'weather-field', slot: 'slot-surface', data: field, layers: fieldLayers },
      { id: 'weather-stations', slot: 'slot-marker', data: stationValues, layers: stationLayers },
    ];
  }, [stations, grid, variable, timeMs, formatNumber, fieldLayers, stationLayers]);
}

export const WeatherMapView = memo(function WeatherMapView(props: WeatherMapViewProps): ReactElement {
  const { MapView } = useMapRenderers();
  const strings = useStrings();
  const navigation = useAppNavigation();
  const theme = useTheme().name;
  const topographicStyle = useMapStyle();
  const mapStyle = useMemo(
    () => topographicStyle && createWeatherBaseStyle(topographicStyle, theme),
    [topographicStyle, theme],
  );
  const overlays = useWeatherOverlays(props);

  function handlePress({ target }: MapPress): void {
    if (target)
      navigation.navigate('StationForecast', { stationId: String(target.feature.properties?.stationId) });
  }

  if (!mapStyle) return <MissingMapState />;
  return (
    <>
      <MapView
        mapStyle={mapStyle}
        overlays={overlays}
        initialView={COUNTRY_VIEW}
        accessibilityLabel={strings.conditions.tabs.WeatherMap}
        pressableLayerIds={PRESSABLE_LAYER_IDS}
        onPress={handlePress}
      />
      <View style={styles.attribution}>
        <IconButton
          icon="information-outline"
          color="textMuted"
          label={strings.map.attribution}
          onPress={() => navigation.navigate('About')}
        />
      </View>
    </>
  );
});

const styles = StyleSheet.create({ attribution: { position: 'absolute', left: 0, bottom: 0 } });
