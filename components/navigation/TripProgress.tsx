import type { ReactElement } from 'react';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { getCompletedDistanceM } from '@/core/navigation/guidance';
import { useGuidance } from '@/hooks/use-navigator';
import { useStrings } from '@/hooks/use-strings';

export function TripProgress(): ReactElement {
  const strings = useStrings().navigation;
  const percentage = useGuidance((state) =>
    Math.round((100 * getCompletedDistanceM(state)) / (state.totalDistanceM || 1)),
  );
  return <ProgressBar label={strings.progress} fraction={(percentage ?? 0) / 100} />;
}
