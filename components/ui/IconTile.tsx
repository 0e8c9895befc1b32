import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TileColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  color: TileColorName | 'danger';
  size?: number;
}

export function IconTile({ icon, color, size = 30 }: IconTileProps): ReactElement {
  const { colors, tileColors } = useTheme();
  const backgroundColor = color === 'danger' ? colors.dangerSolid : tileColors[color];
  return (
    <View style={[styles.tile, { backgroundColor, width: size, height: size, borderRadius: size / 4 }]}>
      <Icon name={icon} size={Math.round(size * 0.62)} color={color === 'danger' ? 'onDanger' : 'onTile'} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
