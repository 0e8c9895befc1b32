import { memo, type ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';
import { Icon, type IconName } from '@/components/ui/Icon';
import type { ColorName } from '@/constants/theme';
import type { MeasuredLine } from '@/core/geo/measured-line';
import { getRoundaboutAngleDeg } from '@/core/navigation/route-bearings';
import type { Maneuver, ManeuverType } from '@/core/routing/route';
import { useTheme } from '@/hooks/use-theme';
import { RoundaboutShape } from './RoundaboutShape';

/** Stroked paths in a 48 × 48 box, or an icon of the app's font. */
const SYMBOLS: Record<Exclude<ManeuverType, 'roundabout'>, { path: string } | { icon: IconName }> = {
  depart: { icon: 'navigation' },
  straight: { path: 'M24 43V7M13 17 24 6l11 11' },
  slightLeft: { path: 'M31 43V30q0-5-3.5-8.5L14 8M13 22V7h15' },
  slightRight: { path: 'M17 43V30q0-5 3.5-8.5L34 8M35 22V7H20' },
  left: { path: 'M37 43V27q0-10-10-10H9M18 7 8 17l10 10' },
  right: { path: 'M11 43V27q0-10 10-10h18M30 7l10 10-10 10' },
  sharpLeft: { path: 'M37 43V13q0-9-7-2L10 31M9 18v14h14' },
  sharpRight: { path: 'M11 43V13q0-9 7-2l20 20M39 18v14H25' },
  uTurn: { path: 'M38 43V18a11 11 0 0 0-22 0v18M6 27l10 10 10-10' },
  ferry: { icon: 'ferry' },
  viaPoint: { icon: 'map-marker' },
  arrive: { icon: 'flag-checkered' },
};

interface ManeuverIconProps {
  maneuver: Maneuver;
  /** The line of the maneuver's route. */
  line: MeasuredLine;
  size: number;
  color: ColorName;
}

/** Memoized, because the distance beside it changes with each fix. */
export const ManeuverIcon = memo(function ManeuverIcon({
  maneuver,
  line,
  size,
  color,
}: ManeuverIconProps): ReactElement {
  const stroke = useTheme().colors[color];
  const symbol = maneuver.type === 'roundabout' ? null : SYMBOLS[maneuver.type];
  if (symbol && 'icon' in symbol) return <Icon name={symbol.icon} size={size} color={color} />;

  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <G
        fill="none"
        stroke={stroke}
        strokeWidth={symbol ? 5.5 : 4.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {symbol ? (
          <Path d={symbol.path} />
        ) : (
          <RoundaboutShape angleDeg={getRoundaboutAngleDeg(line, maneuver)} />
        )}
      </G>
    </Svg>
  );
});
