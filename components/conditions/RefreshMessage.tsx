import type { ReactElement } from 'react';
import { ThemedText } from '@/components/ui/ThemedText';
import type { Topic } from '@/core/conditions/feed';
import { useRefreshState } from '@/hooks/use-refresh-state';
import { useStrings } from '@/hooks/use-strings';

/** Why Refresh is disabled, or why its result was not saved. */
export function RefreshMessage({ topic }: { topic: Topic }): ReactElement | null {
  const { refreshMessages } = useStrings().conditions;
  const { problem } = useRefreshState(topic);
  if (!problem) return null;
  // No other label shows that the data will be missing after a restart.
  const isUnsaved = problem === 'storage';
  return (
    <ThemedText
      aria-live="polite"
      variant={isUnsaved ? 'captionStrong' : 'caption'}
      color={isUnsaved ? 'warning' : 'textMuted'}
    >
      {refreshMessages[problem]}
    </ThemedText>
  );
}
