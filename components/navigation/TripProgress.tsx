import type { ReactElement } from 'react';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useGuidance } from '@/hooks/use-navigator';
import { useStrings } from '@/hooks/use-strings';

export function TripProgress(): ReactElement {
  const strings = useStrings().navigation;
  const percentage = useGuidance(({ progressM, trip }) =>
    Math.round((100 * progressM) / (trip.route.distanceM || 1)),
  );
  return <ProgressBar label={strings.progress} fraction={(percentage ?? 0) / 100} />;
}
