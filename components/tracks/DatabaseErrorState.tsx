import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { DatabaseOpenError } from '@/core/user-database/user-database';
import { useStrings } from '@/hooks/use-strings';

export function DatabaseErrorState({ error, onRetry }: { error: Error; onRetry(): void }): ReactElement {
  const { common, tracks } = useStrings();
  const reason = error instanceof DatabaseOpenError ? error.reason : 'unreadable';
  return (
    <EmptyState
      icon="database-alert-outline"
      title={tracks.databaseError.title}
      hint={tracks.databaseError[reason]}
      action={{ label: common.retry, onPress: onRetry }}
    />
  );
}
