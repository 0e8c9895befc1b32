import type { ReactElement } from 'react';
import { Pressable, Switch } from 'react-native';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useTheme } from '@/hooks/use-theme';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
  isDisabled?: boolean;
}

/** The whole row toggles the switch. Screen readers see only the switch, which carries the title. */
export function SwitchRow({
  isOn,
  onChange,
  isDisabled = false,
  leading,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const control = (
    <Switch
      // Unlike View, Switch does not translate aria-label for the native view.
      accessibilityLabel={rowProps.title}
      value={isOn}
      onValueChange={onChange}
      disabled={isDisabled}
      trackColor={{ false: colors.switchTrack, true: colors.tint }}
      thumbColor={colors.switchThumb}
      ios_backgroundColor={colors.switchTrack}
    />
  );
  return (
    <Pressable accessible={false} tabIndex={-1} disabled={isDisabled} onPress={() => onChange(!isOn)}>
      <ListRow {...rowProps} leading={!isLargeText && leading} trailing={control} />
    </Pressable>
  );
}
