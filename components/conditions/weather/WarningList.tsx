import type { ReactElement } from 'react';
import { FeedSection } from '@/components/conditions/FeedSection';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import type { Warning } from '@/core/conditions/weather-records';
import { useFeedSnapshot, useIsFeedOutdated } from '@/hooks/use-conditions';
import { useStrings } from '@/hooks/use-strings';
import { WarningCard } from './WarningCard';

export function WarningList({
  warnings,
  emptyTitle,
}: {
  warnings: Warning[];
  emptyTitle: string;
}): ReactElement {
  const strings = useStrings().conditions.warnings;
  const isOutdated = useIsFeedOutdated('warnings');
  const hasSkippedRows = (useFeedSnapshot('warnings')?.skippedRowCount ?? 0) > 0;
  return (
    <FeedSection title={strings.title} name="warnings">
      {warnings.map((warning) => (
        <WarningCard key={warning.id} warning={warning} />
      ))}
      {warnings.length === 0 && (
        <ListSection>
          {isOutdated || hasSkippedRows ? (
            <ListRow leading={<IconTile icon="help" color="grey" />} title={strings.outdated} />
          ) : (
            <ListRow leading={<IconTile icon="check" color="green" />} title={emptyTitle} />
          )}
        </ListSection>
      )}
    </FeedSection>
  );
}
