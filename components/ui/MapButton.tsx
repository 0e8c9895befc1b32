import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FLOATING_SHADOW, MIN_TARGET_SIZE, RADIUS, type ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface MapButtonProps {
  icon: IconName | ReactElement;
  label: string;
  onPress(): void;
  isActive?: boolean;
  backgroundColor?: ColorName;
}

/** The round button that floats over the map. */
export function MapButton({
  icon,
  label,
  onPress,
  isActive = false,
  backgroundColor = 'surface',
}: MapButtonProps): ReactElement {
  const { colors } = useTheme();
  const ring = isActive ? { borderWidth: 2, borderColor: colors.tint } : { borderColor: colors.border };
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, ring, { backgroundColor: colors[backgroundColor] }]}
    >
      {typeof icon === 'string' ? <Icon name={icon} color={isActive ? 'tint' : 'text'} /> : icon}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...FLOATING_SHADOW,
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: RADIUS.pill,
    borderWidth: StyleSheet.hairlineWidth,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
