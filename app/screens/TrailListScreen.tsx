import type { ReactElement } from 'react';
import { GuidePlaceholder } from '@/components/trails/GuidePlaceholder';
import { TrailList } from '@/components/trails/TrailList';
import { Screen } from '@/components/ui/Screen';
import type { ScreenProps } from '@/hooks/use-app-navigation';
import { useStrings } from '@/hooks/use-strings';
import { useTrailGuide } from '@/hooks/use-trails';

export function TrailListScreen({ route }: ScreenProps<'TrailList'>): ReactElement {
  const { region } = route.params;
  const { trails } = useStrings();
  const query = useTrailGuide();
  return (
    <Screen title={trails.regions[region]} isScrollable={false}>
      {query.data ? (
        <TrailList trails={query.data.trails} region={region} />
      ) : (
        <GuidePlaceholder query={query} />
      )}
    </Screen>
  );
}
