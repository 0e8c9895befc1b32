import type { ReactElement } from 'react';
import { MapButton } from '@/components/ui/MapButton';
import { ThemedText } from '@/components/ui/ThemedText';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useStrings } from '@/hooks/use-strings';
import { EMERGENCY_NUMBER } from './CallButton';

export function EmergencyButton(): ReactElement {
  const navigation = useAppNavigation();
  const { emergency } = useStrings();
  const icon = (
    <ThemedText variant="bodyStrong" color="onDanger" allowFontScaling={false}>
      {EMERGENCY_NUMBER}
    </ThemedText>
  );
  return (
    <MapButton
      icon={icon}
      label={`${emergency.title} ${EMERGENCY_NUMBER}`}
      backgroundColor="dangerSolid"
      onPress={() => navigation.navigate('Emergency')}
    />
  );
}
