import type { ReactElement } from 'react';
import { SampleMapLabel } from '@/components/map/SampleMapLabel';
import { GuidePlaceholder } from '@/components/trails/GuidePlaceholder';
import { RegionOverview } from '@/components/trails/RegionOverview';
import { Screen } from '@/components/ui/Screen';
import { useStrings } from '@/hooks/use-strings';
import { useTrailGuide } from '@/hooks/use-trails';

export function TrailsScreen(): ReactElement {
  const { trails } = useStrings();
  const query = useTrailGuide();
  return (
    <Screen title={trails.title}>
      <SampleMapLabel />
      {query.data ? <RegionOverview trailGuide={query.data} /> : <GuidePlaceholder query={query} />}
    </Screen>
  );
}
