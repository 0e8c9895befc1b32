import { memo, useId, useMemo, type ReactElement } from 'react';
import Svg, { Circle, Defs, G, Line, LinearGradient, Path, Stop, Text } from 'react-native-svg';
import { FONTS } from '@/constants/theme';
import { getProfileElevationM, type ElevationProfile } from '@/core/elevation/elevation-profile';
import { getElevationTicksM } from '@/core/elevation/profile-axis';
import { useFormatter } from '@/hooks/use-strings';
import { useTheme } from '@/hooks/use-theme';

export const PLOT_HEIGHT = 136;
/** The margins hold the axis labels and the cursor's dot. */
export const PLOT_MARGIN = { top: 8, right: 8, bottom: 22, left: 36 };

/** A point of interest along a line, such as a hut or a ford. */
export interface ProfileMarker {
  distanceFromStartM: number;
  /** A value from the theme. */
  color: string;
  radius: number;
}

interface ProfilePlotProps {
  profile: ElevationProfile;
  width: number;
  markers?: ProfileMarker[];
  cursorDistanceM: number | null;
}

export const ProfilePlot = memo(function ProfilePlot({
  profile,
  width,
  markers = [],
  cursorDistanceM,
}: ProfilePlotProps): ReactElement {
  const { colors } = useTheme();
  const { formatNumber, formatDistance } = useFormatter();
  const gradientId = useId();
  const { left, top } = PLOT_MARGIN;
  const right = width - PLOT_MARGIN.right;
  const bottom = PLOT_HEIGHT - PLOT_MARGIN.bottom;

  const { ticksM, getY, outline } = useMemo(() => {
    const { elevationsM } = profile;
    const ticksM = getElevationTicksM(elevationsM);
    const yScale = (bottom - top) / (ticksM.at(-1)! - ticksM[0]!);
    const xStep = (right - left) / Math.max(1, elevationsM.length - 1);
    const getY = (elevationM: number): number => bottom - (elevationM - ticksM[0]!) * yScale;
    const vertices = elevationsM.map(
      (elevationM, index) => `${(left + index * xStep).toFixed(1)} ${getY(elevationM).toFixed(1)}`,
    );
    return { ticksM, getY, outline: `M${vertices.join('L')}` };
  }, [profile, left, right, top, bottom]);

  function getCenter(distanceFromStartM: number): { cx: number; cy: number } {
    const fraction = Math.min(1, distanceFromStartM / (profile.distanceM || 1));
    return {
      cx: left + fraction * (right - left),
      cy: getY(getProfileElevationM(profile, distanceFromStartM)),
    };
  }

  const cursor = cursorDistanceM === null ? null : getCenter(cursorDistanceM);
  const labelY = PLOT_HEIGHT - 4;
  return (
    <Svg aria-hidden width={width} height={PLOT_HEIGHT}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.tint} stopOpacity={0.32} />
          <Stop offset="1" stopColor={colors.tint} stopOpacity={0.05} />
        </LinearGradient>
      </Defs>
      <G fill={colors.textMuted} fontFamily={FONTS.regular} fontSize={12}>
        {ticksM.map((tickM) => (
          <G key={tickM}>
            <Line
              x1={left}
              x2={right}
              y1={getY(tickM)}
              y2={getY(tickM)}
              stroke={colors.border}
              strokeWidth={0.75}
            />
            <Text x={left - 6} y={getY(tickM) + 4} textAnchor="end">
              {formatNumber(tickM)}
            </Text>
          </G>
        ))}
        <Text x={left} y={labelY}>
          0
        </Text>
        <Text x={(left + right) / 2} y={labelY} textAnchor="middle">
          {formatDistance(profile.distanceM / 2)}
        </Text>
        <Text x={right} y={labelY} textAnchor="end">
          {formatDistance(profile.distanceM)}
        </Text>
      </G>
      <Path d={`${outline}V${bottom}H${left}Z`} fill={`url(#${gradientId})`} />
      <Path d={outline} fill="none" stroke={colors.tint} strokeWidth={2} strokeLinejoin="round" />
      {markers.map(({ distanceFromStartM, color, radius }, index) => (
        <Circle
          key={index}
          {...getCenter(distanceFromStartM)}
          r={radius}
          fill={color}
          stroke={colors.surface}
          strokeWidth={1.5}
        />
      ))}
      {cursor && (
        <G>
          <Line x1={cursor.cx} x2={cursor.cx} y1={top} y2={bottom} stroke={colors.text} />
          <Circle {...cursor} r={6} fill={colors.text} stroke={colors.surface} strokeWidth={2} />
        </G>
      )}
    </Svg>
  );
});
