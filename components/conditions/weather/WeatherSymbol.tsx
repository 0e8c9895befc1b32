import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import type { Forecast, SkyType } from '@/core/conditions/forecast';
import type { LatLon } from '@/core/geo/lat-lon';
import { getSolarTheme } from '@/core/map/solar-theme';
import { useConditionsColors } from '@/hooks/use-conditions';
import { useStrings } from '@/hooks/use-strings';

// Shapes in a 32 × 32 box.
const SUN_RAYS =
  'M16 3v3M16 26v3M3 16h3M26 16h3M6.8 6.8l2.1 2.1M23.1 23.1l2.1 2.1M6.8 25.2l2.1-2.1M23.1 8.9l2.1-2.1';
const MOON = 'M15 6a10 10 0 1 0 11 12.5A8.5 8.5 0 0 1 15 6z';
const CLOUD = 'M9 24a5.5 5.5 0 0 1-.6-11 8 8 0 0 1 15.3 1A5 5 0 0 1 23.5 24z';

interface SymbolParts {
  /** SVG transforms; a part without one is not drawn. */
  sun?: string;
  cloud?: string;
  isDark?: boolean;
  /** Strokes below the cloud, by colour. Strokes of almost no length draw the dots of snow. */
  strokes?: Partial<Record<'rain' | 'snow' | 'darkCloud' | 'sun', string>>;
}

const RAISED_CLOUD = { cloud: 'translate(0 -3.5)', isDark: true };
const SHOWER_CLOUD = { sun: 'translate(-1 -1) scale(0.66)', cloud: 'translate(3.5 1) scale(0.88)' };

const SYMBOLS: Record<SkyType, SymbolParts> = {
  clear: { sun: 'scale(1)' },
  partlyCloudy: { sun: 'translate(-1 0) scale(0.88)', cloud: 'translate(10.5 10) scale(0.72)' },
  cloudy: { sun: 'translate(-1 1) scale(0.68)', cloud: 'translate(2.5 2.5)' },
  overcast: { cloud: 'translate(-1.5 -1) scale(1.1)', isDark: true },
  fog: { cloud: RAISED_CLOUD.cloud, strokes: { darkCloud: 'M6 24.5h20M9 28.5h14' } },
  rainShowers: { ...SHOWER_CLOUD, strokes: { rain: 'M15 25l-1 4M21 25l-1 4' } },
  lightRain: { ...RAISED_CLOUD, strokes: { rain: 'M13.5 24l-1 3.5M19.5 24l-1 3.5' } },
  rain: { ...RAISED_CLOUD, strokes: { rain: 'M11 23.5l-1.5 6M16.5 23.5l-1.5 6M22 23.5l-1.5 6' } },
  sleet: { ...RAISED_CLOUD, strokes: { rain: 'M16.5 24l-1.3 5', snow: 'M10.5 26h.1M21.5 26h.1' } },
  snowShowers: { ...SHOWER_CLOUD, strokes: { snow: 'M14.5 26h.1M20.5 27.5h.1' } },
  snow: { ...RAISED_CLOUD, strokes: { snow: 'M10 24h.1M16 24h.1M22 24h.1M13 28.5h.1M19 28.5h.1' } },
  thunder: { ...RAISED_CLOUD, strokes: { sun: 'M17.5 18l-4 6h5.5l-4 6' } },
};

interface WeatherSymbolProps {
  step: Pick<Forecast, 'sky' | 'timeMs'> | null;
  /** Where the moon replaces the sun at night. Omit it for the symbol of a whole day. */
  position?: LatLon;
  size?: number;
}

export function WeatherSymbol({ step, position, size = 32 }: WeatherSymbolProps): ReactElement {
  const colors = useConditionsColors().weather;
  const { skies } = useStrings().conditions.weather;
  if (!step?.sky) return <View style={{ width: size, height: size }} />;

  const { sun, cloud, isDark, strokes = {} } = SYMBOLS[step.sky];
  const isNight = position !== undefined && getSolarTheme(step.timeMs, position) === 'night';
  return (
    <View accessible role="img" aria-label={skies[step.sky]}>
      <Svg width={size} height={size} viewBox="0 0 32 32">
        {sun && isNight && <Path d={MOON} transform={sun} fill={colors.moon} />}
        {sun && !isNight && (
          <G transform={sun}>
            <Circle cx={16} cy={16} r={7} fill={colors.sun} />
            <Path d={SUN_RAYS} stroke={colors.sun} strokeWidth={2} strokeLinecap="round" />
          </G>
        )}
        {cloud && <Path d={CLOUD} transform={cloud} fill={isDark ? colors.darkCloud : colors.cloud} />}
        {Object.entries(strokes).map(([colorName, path]) => (
          <Path
            key={colorName}
            d={path}
            fill="none"
            stroke={colors[colorName as keyof typeof strokes]}
            strokeWidth={colorName === 'snow' ? 3 : 2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
      </Svg>
    </View>
  );
}
