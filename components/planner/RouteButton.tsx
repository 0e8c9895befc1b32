import type { ReactElement } from 'react';
import { Icon } from '@/components/ui/Icon';
import { MapButton } from '@/components/ui/MapButton';
import { useServices } from '@/hooks/use-services';
import { useStrings } from '@/hooks/use-strings';

export function RouteButton(): ReactElement {
  const { planner } = useServices();
  const strings = useStrings().planner;
  return (
    <MapButton
      icon={<Icon name="directions" color="onTint" />}
      label={strings.route}
      backgroundColor="tintSolid"
      onPress={planner.openPlanner}
    />
  );
}
