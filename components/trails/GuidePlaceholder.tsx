import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { MissingMapState } from '@/components/map/MissingMap';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingState } from '@/components/ui/LoadingState';
import { useStrings } from '@/hooks/use-strings';

/** Shown while a query of the trail guide has no data: it is loading, has failed, or the Base map is missing. */
export function GuidePlaceholder({ query }: { query: UseQueryResult }): ReactElement {
  const { common, trails } = useStrings();
  if (query.isPending) return <LoadingState />;
  if (query.isSuccess) return <MissingMapState />;
  return (
    <EmptyState
      icon="alert-outline"
      title={trails.errorTitle}
      hint={trails.errorHint}
      action={{ label: common.retry, onPress: query.refetch }}
    />
  );
}
