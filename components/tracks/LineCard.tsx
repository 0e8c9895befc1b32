import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ButtonAction } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';
import type { SelectedLine } from '@/core/tracks/line-selection';
import { useOpenLineDetail } from '@/hooks/use-show-line';

interface LineCardProps extends PropsWithChildren {
  line: Pick<SelectedLine, 'type' | 'id'>;
  leading: ReactElement;
  trailingAction: Required<ButtonAction>;
  isFloating?: boolean;
}

/** A card that opens the detail screen of a trail, track or plan, and has one further action. */
export function LineCard({
  line,
  leading,
  trailingAction,
  isFloating,
  children,
}: LineCardProps): ReactElement {
  const openDetail = useOpenLineDetail();
  return (
    <Card isFloating={isFloating} style={styles.card}>
      <Touchable
        onPress={() => openDetail(line)}
        style={[styles.summary, { paddingVertical: isFloating ? SPACING.sm : SPACING.md }]}
      >
        {leading}
        <View style={styles.text}>{children}</View>
      </Touchable>
      <IconButton {...trailingAction} color="textMuted" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0, gap: 0 },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingLeft: SPACING.md },
  text: { flex: 1, gap: 1 },
});
