import type { ReactElement } from 'react';
import { GuidePlaceholder } from '@/components/trails/GuidePlaceholder';
import { TrailDetail } from '@/components/trails/TrailDetail';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import type { ScreenProps } from '@/hooks/use-app-navigation';
import { useStrings } from '@/hooks/use-strings';
import { useTrail } from '@/hooks/use-trails';

export function TrailDetailScreen({ route, navigation }: ScreenProps<'TrailDetail'>): ReactElement {
  const { tracks, trails } = useStrings();
  const query = useTrail(route.params.trailId);
  const trail = query.data?.trail;
  if (trail) return <TrailDetail key={trail.id} trail={trail} />;

  return (
    <Screen title={tracks.types.trail}>
      {query.data ? (
        <EmptyState
          icon="hiking"
          title={trails.notFoundTitle}
          hint={trails.notFoundHint}
          action={{
            label: trails.regions.all,
            onPress: () => navigation.replace('TrailList', { region: 'all' }),
          }}
        />
      ) : (
        <GuidePlaceholder query={query} />
      )}
    </Screen>
  );
}
