import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { IconTile } from '@/components/ui/IconTile';
import { ThemedText } from '@/components/ui/ThemedText';
import type { LineProgress } from '@/core/tracks/line-progress';
import type { SelectedLine } from '@/core/tracks/line-selection';
import { useStoreWhileVisible } from '@/hooks/use-screen-visibility';
import { useServices } from '@/hooks/use-services';
import { useFormatter, useStrings } from '@/hooks/use-strings';
import { useToast } from '@/hooks/use-toast';
import { LINE_ICONS } from './line-icons';
import { LineCard } from './LineCard';

const ARRIVAL_DISTANCE_M = 25;
const MAX_FONT_SCALE = 1.3;

function LineCaption({ line }: { line: SelectedLine }): ReactElement {
  const { tracks } = useStrings();
  const { formatDistance } = useFormatter();

  function describeProgress({ isReversed, remainingM }: LineProgress): string {
    if (remainingM <= ARRIVAL_DISTANCE_M) return tracks.selection[isReversed ? 'atStart' : 'atEnd'];
    return tracks.selection[isReversed ? 'toStart' : 'toEnd'](formatDistance(remainingM));
  }

  const progressText = useStoreWhileVisible(
    useServices().lineSelection.store,
    ({ progress }) => progress && describeProgress(progress),
  );
  return progressText ? (
    <ThemedText variant="detailStrong" color="tint" maxFontSizeMultiplier={MAX_FONT_SCALE}>
      {progressText}
    </ThemedText>
  ) : (
    <ThemedText variant="detail" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
      {tracks.types[line.type]} · {formatDistance(line.distanceM)}
    </ThemedText>
  );
}

/** Names the line that is shown on the map, and says how far remains while the user is on it. */
export function SelectedLineCard(): ReactElement | null {
  const { lineSelection } = useServices();
  const { common, tracks } = useStrings();
  const showToast = useToast();
  const line = useStore(lineSelection.store, (state) => state.line);
  if (!line) return null;

  return (
    <LineCard
      isFloating
      line={line}
      leading={<IconTile icon={LINE_ICONS[line.type]} color="indigo" />}
      trailingAction={{
        icon: 'close',
        label: tracks.selection.hide,
        onPress: () => lineSelection.selectLine(null).catch(() => showToast(common.actionFailed)),
      }}
    >
      <ThemedText variant="detailStrong" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {line.name}
      </ThemedText>
      <LineCaption line={line} />
    </LineCard>
  );
}
