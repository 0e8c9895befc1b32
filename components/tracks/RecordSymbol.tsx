import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '@/hooks/use-theme';

const REC_LETTERS_PATH =
  'M5.5 27v-8h2.6a2.3 2.3 0 0 1 0 4.6H5.5m2.8 0 2.2 3.4M18 19h-4.3v8H18m-4.3-4h3.7M26.8 19.8a3.6 4.1 0 1 0 0 6.4';

/** A dot above REC. The icon font's record symbol is too similar to the locate button beside it. */
export function RecordSymbol(): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={32} height={32} viewBox="0 0 32 32">
      <Circle cx={16} cy={8.5} r={5.5} fill={colors.tint} />
      <Path
        d={REC_LETTERS_PATH}
        fill="none"
        stroke={colors.text}
        strokeWidth={1.7}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
