import { Children, isValidElement, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { ThemedText } from './ThemedText';

export function SectionHeading({ title }: { title: string }): ReactElement {
  return (
    <ThemedText role="heading" variant="heading" color="textMuted" style={styles.heading}>
      {title}
    </ThemedText>
  );
}

/** One row's part of a grouped list's outline. Virtualized lists wrap each item in it. */
export function ListCell({
  isFirst,
  isLast,
  children,
}: PropsWithChildren<{ isFirst: boolean; isLast: boolean }>): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.cell,
        { backgroundColor: colors.surface, borderColor: colors.border },
        isFirst && styles.firstCell,
        isLast && styles.lastCell,
      ]}
    >
      {children}
    </View>
  );
}

/** A grouped inset list with a few rows. */
export function ListSection({
  title,
  footer,
  children,
}: PropsWithChildren<{ title?: string; footer?: string }>): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {title ? <SectionHeading title={title} /> : null}
      {rows.map((row, index) => (
        <ListCell key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </ListCell>
      ))}
      {footer ? (
        <ThemedText variant="caption" color="textMuted" style={styles.footer}>
          {footer}
        </ThemedText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  cell: { borderWidth: StyleSheet.hairlineWidth, borderTopWidth: 0, overflow: 'hidden' },
  firstCell: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopLeftRadius: RADIUS.md,
    borderTopRightRadius: RADIUS.md,
  },
  lastCell: { borderBottomLeftRadius: RADIUS.md, borderBottomRightRadius: RADIUS.md },
  footer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
