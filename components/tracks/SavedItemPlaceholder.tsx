import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import type { SavedItem } from '@/core/tracks/saved-items';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useStrings } from '@/hooks/use-strings';
import { DatabaseErrorState } from './DatabaseErrorState';

interface SavedItemPlaceholderProps {
  type: SavedItem['type'];
  query: UseQueryResult;
}

/** A detail screen whose track or plan is loading, unreadable or deleted. */
export function SavedItemPlaceholder({ type, query }: SavedItemPlaceholderProps): ReactElement {
  const { tracks } = useStrings();
  const navigation = useAppNavigation();
  return (
    <Screen title={tracks.types[type]}>
      {query.isPending && <LoadingState />}
      {query.isError && <DatabaseErrorState error={query.error} onRetry={query.refetch} />}
      {query.isSuccess && (
        <EmptyState
          icon="map-marker-path"
          title={tracks.notFoundTitle}
          hint={tracks.notFoundHint}
          action={{ label: tracks.title, onPress: () => navigation.popTo('Tabs', { screen: 'Tracks' }) }}
        />
      )}
    </Screen>
  );
}
