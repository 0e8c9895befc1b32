import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { CairnStones } from '@/components/ui/CairnMark';
import {
  AURORA_COLOR,
  AURORA_PATHS,
  CAIRN_INTERIOR_PATH,
  LANDSCAPE_CAIRNS,
  LANDSCAPE_COLORS,
  LANDSCAPE_SHAPES,
  LANDSCAPE_SIZE,
  STAR_POSITIONS,
} from '@/constants/landscape';
import { useTheme } from '@/hooks/use-theme';

function Sky(): ReactElement {
  const { name } = useTheme();
  const colors = LANDSCAPE_COLORS[name];
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id="sky" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.skyTop} />
          <Stop offset="0.7" stopColor={colors.skyBottom} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#sky)" />
      {name === 'night' &&
        STAR_POSITIONS.map(([x, y]) => <Circle key={x} cx={`${x}%`} cy={`${y}%`} r={1} fill={colors.sun} />)}
    </Svg>
  );
}

function Aurora(): ReactElement {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 390 300"
      preserveAspectRatio="none"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <LinearGradient id="aurora" x1="0.3" y1="0.1" x2="0.7" y2="1">
          <Stop offset="0.25" stopColor={AURORA_COLOR} stopOpacity={0} />
          <Stop offset="1" stopColor={AURORA_COLOR} stopOpacity={0.4} />
        </LinearGradient>
      </Defs>
      {AURORA_PATHS.map((path) => (
        <Path key={path} d={path} fill="url(#aurora)" />
      ))}
    </Svg>
  );
}

function Terrain(): ReactElement {
  const { name } = useTheme();
  const colors = LANDSCAPE_COLORS[name];
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${LANDSCAPE_SIZE.width} ${LANDSCAPE_SIZE.height}`}
      preserveAspectRatio="xMidYMax slice"
    >
      {name === 'day' && <Circle cx={232} cy={84} r={27} fill={colors.sun} />}
      {LANDSCAPE_SHAPES.map(({ color, path }) => (
        <Path key={path} d={path} fill={colors[color]} />
      ))}
      {LANDSCAPE_CAIRNS.map(({ x, y, size }) => (
        <G key={x} transform={`translate(${x} ${y}) scale(${size / 100}) translate(-50 -95)`}>
          <G transform="translate(2.2 2)">
            <CairnStones fill={colors.stoneShade} />
          </G>
          <Path d={CAIRN_INTERIOR_PATH} fill={colors.stoneShade} />
          <CairnStones fill={colors.stone} />
        </G>
      ))}
    </Svg>
  );
}

/** A highland scene that grows to fill the available height. Its children are drawn on the sky. */
export function Landscape({ children }: PropsWithChildren): ReactElement {
  const { name } = useTheme();
  return (
    <View style={styles.scene}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Sky />
        {name === 'night' && <Aurora />}
      </View>
      {children}
      <View aria-hidden style={styles.terrain}>
        <Terrain />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { flexGrow: 1, justifyContent: 'space-between' },
  // The top of the drawing is empty sky, which the children may overlap.
  terrain: {
    width: '100%',
    aspectRatio: LANDSCAPE_SIZE.width / LANDSCAPE_SIZE.height,
    marginTop: -44,
    pointerEvents: 'none',
  },
});
