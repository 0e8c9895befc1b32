import { Fragment, type ReactElement } from 'react';
import Svg, { Line, Path, Rect, Text } from 'react-native-svg';
import { FONTS } from '@/constants/theme';
import { getDayStartMs } from '@/core/conditions/forecast-days';
import { PLOT_HEIGHT, type Meteogram } from '@/core/conditions/meteogram';
import { useConditionsColors } from '@/hooks/use-conditions';
import { useFormatter } from '@/hooks/use-strings';
import { useTheme } from '@/hooks/use-theme';

/** The temperature curve, the precipitation bars and a rule at each midnight. */
export function MeteogramPlot({ meteogram }: { meteogram: Meteogram }): ReactElement {
  const { colors } = useTheme();
  const { rain } = useConditionsColors().weather;
  const { formatNumber } = useFormatter();
  const midnights = meteogram.columns.filter(({ step }) => getDayStartMs(step.timeMs) === step.timeMs);

  return (
    <Svg width={meteogram.width} height={PLOT_HEIGHT}>
      {midnights.map(({ x, y }) => (
        <Line key={x} x1={x} x2={x} y1={y} y2={PLOT_HEIGHT} stroke={colors.border} />
      ))}
      <Path d={meteogram.temperatureAreaPath} fill={colors.tint} fillOpacity={0.07} />
      <Path
        d={meteogram.temperaturePath}
        fill="none"
        stroke={colors.tint}
        strokeWidth={2.5}
        strokeLinecap="round"
      />
      {meteogram.precipitationBars.map(({ x, width, height, rateMmPerH, isPeak }) => (
        <Fragment key={x}>
          <Rect
            x={x + 1}
            y={PLOT_HEIGHT - height}
            width={width - 2}
            height={height}
            fill={rain}
            fillOpacity={0.8}
          />
          {isPeak && (
            <Text
              x={x + width / 2}
              y={PLOT_HEIGHT - height - 3}
              textAnchor="middle"
              fontFamily={FONTS.semiBold}
              fontSize={11}
              fill={rain}
            >
              {formatNumber(rateMmPerH, 1)}
            </Text>
          )}
        </Fragment>
      ))}
      <Line x1={0} x2={meteogram.width} y1={PLOT_HEIGHT} y2={PLOT_HEIGHT} stroke={colors.border} />
    </Svg>
  );
}
