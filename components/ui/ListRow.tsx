import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, type ColorName } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { Icon } from './Icon';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string | null;
  value?: string | null;
  /** Usually an IconTile. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row; null removes it. */
  trailing?: ReactNode;
  onPress?(): void;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  value,
  leading,
  trailing,
  onPress,
}: ListRowProps): ReactElement {
  const hasChevron = onPress !== undefined && trailing === undefined;
  const isLargeText = useIsLargeText();
  const valueText = value ? (
    <ThemedText variant="detail" color="textMuted" style={!isLargeText && styles.value}>
      {value}
    </ThemedText>
  ) : null;
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <ThemedText color={titleColor}>{title}</ThemedText>
        {subtitle ? (
          <ThemedText variant="detail" color="textMuted">
            {subtitle}
          </ThemedText>
        ) : null}
        {isLargeText && valueText}
      </View>
      {!isLargeText && valueText}
      {hasChevron ? <Icon name="chevron-right" size={20} color="textMuted" /> : trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  text: { flex: 1 },
  value: { maxWidth: '45%', textAlign: 'right' },
});
