import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { ThemedText } from '@/components/ui/ThemedText';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';
import { useServices } from '@/hooks/use-services';
import { useOpenLineDetail } from '@/hooks/use-show-line';
import { useFormatter, useStrings } from '@/hooks/use-strings';
import { useToast } from '@/hooks/use-toast';
import { LINE_ICONS } from './line-icons';

/** Names the line that is shown on the map, and says how far remains while the user is on it. */
export function SelectedLineCard(): ReactElement | null {
  const { lineSelection } = useServices();
  const { common, tracks } = useStrings();
  const { formatDistance } = useFormatter();
  const openDetail = useOpenLineDetail();
  const showToast = useToast();
  const { line, progress } = useStore(lineSelection.store);
  if (!line) return null;

  return (
    <Card isFloating style={styles.card}>
      <Touchable onPress={() => openDetail(line)} style={styles.summary}>
        <IconTile icon={LINE_ICONS[line.type]} color="indigo" />
        <View style={styles.text}>
          <ThemedText variant="detailStrong" numberOfLines={1}>
            {line.name}
          </ThemedText>
          {progress ? (
            <ThemedText variant="detailStrong" color="tint">
              {tracks.selection[progress.isReversed ? 'toStart' : 'toEnd'](
                formatDistance(progress.remainingM),
              )}
            </ThemedText>
          ) : (
            <ThemedText variant="detail" color="textMuted">
              {tracks.types[line.type]} · {formatDistance(line.distanceM)}
            </ThemedText>
          )}
        </View>
      </Touchable>
      <IconButton
        icon="close"
        color="textMuted"
        label={tracks.selection.hide}
        onPress={() => lineSelection.selectLine(null).catch(() => showToast(common.actionFailed))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0, gap: 0 },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
});
