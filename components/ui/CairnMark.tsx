import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { CAIRN_STONE_PATHS, CAIRN_STROKE_WIDTH } from '@/constants/cairn';
import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

/** The stones alone, for use inside a larger drawing. They fill a 100 × 100 box. */
export function CairnStones({ fill }: { fill: string }): ReactElement {
  return (
    <Path
      d={CAIRN_STONE_PATHS.join('')}
      fill={fill}
      stroke={fill}
      strokeWidth={CAIRN_STROKE_WIDTH}
      strokeLinejoin="round"
    />
  );
}

export function CairnMark({ size, color = 'tint' }: { size: number; color?: ColorName }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <CairnStones fill={colors[color]} />
    </Svg>
  );
}
