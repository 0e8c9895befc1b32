import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { ThemedText } from '@/components/ui/ThemedText';
import { useNavigatorState } from '@/hooks/use-navigator';
import { useIsPlannerOpen } from '@/hooks/use-planner';
import { useServices } from '@/hooks/use-services';
import { useStrings } from '@/hooks/use-strings';

/** Offers the trip that was being navigated when the app was killed. */
export function ResumeNavigationCard(): ReactElement | null {
  const { endNavigation, resumeNavigation } = useServices().navigator;
  const strings = useStrings().navigation;
  const isPlannerOpen = useIsPlannerOpen();
  const destination = useNavigatorState((state) =>
    state.status === 'interrupted' ? state.remainingTrip.stops.at(-1) : null,
  );
  const { mutate, isPending, isError } = useMutation({ mutationFn: resumeNavigation });
  if (!destination || isPlannerOpen) return null;

  return (
    <Card isFloating>
      <View>
        <ThemedText variant="subtitle" maxFontSizeMultiplier={1.2}>
          {strings.resume.title}
        </ThemedText>
        <ThemedText color="textMuted" maxFontSizeMultiplier={1.3}>
          {strings.resume.destination(destination.label)}
        </ThemedText>
      </View>
      {isError && (
        <ThemedText role="alert" variant="detailStrong" color="warning" maxFontSizeMultiplier={1.3}>
          {strings.resume.failed}
        </ThemedText>
      )}
      <ButtonRow>
        <Button label={strings.resume.action} isBusy={isPending} onPress={mutate} />
        <Button label={strings.end} variant="outlined" onPress={endNavigation} />
      </ButtonRow>
    </Card>
  );
}
