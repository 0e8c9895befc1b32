import type { ReactElement } from 'react';
import Svg, { Circle, Text as SvgText } from 'react-native-svg';
import { FONTS } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

/** A dot above REC. The icon font's record symbol is too similar to the locate button beside it. */
export function RecordSymbol(): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={32} height={32} viewBox="0 0 32 32">
      <Circle cx={16} cy={8.5} r={5.5} fill={colors.tint} />
      <SvgText x={16} y={27} fill={colors.text} fontFamily={FONTS.bold} fontSize={13} textAnchor="middle">
        REC
      </SvgText>
    </Svg>
  );
}
