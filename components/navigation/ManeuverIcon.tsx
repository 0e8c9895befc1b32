import { memo, type ReactElement } from 'react';
import Svg, { Circle, Path, Text as SvgText } from 'react-native-svg';
import { Icon, type IconName } from '@/components/ui/Icon';
import { FONTS, type ColorName } from '@/constants/theme';
import type { Maneuver, ManeuverType } from '@/core/routing/route';
import { useTheme } from '@/hooks/use-theme';

/** Stroked paths in a 48 × 48 box, or an icon of the app's font. */
const SYMBOLS: Record<ManeuverType, { path: string } | { icon: IconName }> = {
  depart: { icon: 'navigation' },
  straight: { path: 'M24 43V7M13 17 24 6l11 11' },
  slightLeft: { path: 'M31 43V30q0-5-3.5-8.5L14 8M13 22V7h15' },
  slightRight: { path: 'M17 43V30q0-5 3.5-8.5L34 8M35 22V7H20' },
  left: { path: 'M37 43V27q0-10-10-10H9M18 7 8 17l10 10' },
  right: { path: 'M11 43V27q0-10 10-10h18M30 7l10 10-10 10' },
  sharpLeft: { path: 'M37 43V13q0-9-7-2L10 31M9 18v14h14' },
  sharpRight: { path: 'M11 43V13q0-9 7-2l20 20M39 18v14H25' },
  uTurn: { path: 'M38 43V18a11 11 0 0 0-22 0v18M6 27l10 10 10-10' },
  roundabout: { path: 'M24 46v-7a14 14 0 1 0-9.9-23.9M13 7l.5 8.7 8.5.8' },
  ferry: { icon: 'ferry' },
  viaPoint: { icon: 'map-marker' },
  arrive: { icon: 'flag-checkered' },
};

interface ManeuverIconProps {
  maneuver: Maneuver;
  size: number;
  color: ColorName;
}

/** Memoized, because the distance beside it changes with each fix. */
export const ManeuverIcon = memo(function ManeuverIcon({
  maneuver: { type, exitNumber },
  size,
  color,
}: ManeuverIconProps): ReactElement {
  const stroke = useTheme().colors[color];
  const symbol = SYMBOLS[type];
  if ('icon' in symbol) return <Icon name={symbol.icon} size={size} color={color} />;

  const isRoundabout = type === 'roundabout';
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <Path
        d={symbol.path}
        fill="none"
        stroke={stroke}
        strokeWidth={isRoundabout ? 4 : 5.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {isRoundabout && (
        <>
          <Circle cx={24} cy={25} r={14} fill="none" stroke={stroke} strokeWidth={4} opacity={0.35} />
          <SvgText x={24.5} y={32} fill={stroke} fontFamily={FONTS.bold} fontSize={18} textAnchor="middle">
            {exitNumber}
          </SvgText>
        </>
      )}
    </Svg>
  );
});
