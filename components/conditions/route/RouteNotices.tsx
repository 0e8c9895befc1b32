import { useMemo, type ReactElement } from 'react';
import { FeedSection } from '@/components/conditions/FeedSection';
import { NoticeRow } from '@/components/conditions/roads/NoticeRow';
import { ListSection } from '@/components/ui/ListSection';
import { selectRouteNotices } from '@/core/conditions/route-conditions';
import type { Route } from '@/core/routing/route';
import { useCurrentNotices } from '@/hooks/use-conditions';
import { useStrings } from '@/hooks/use-strings';

export function RouteNotices({ route }: { route: Route }): ReactElement | null {
  const strings = useStrings().conditions.roads;
  const allNotices = useCurrentNotices();
  const notices = useMemo(() => selectRouteNotices(route, allNotices), [route, allNotices]);

  if (notices.length === 0) return null;
  return (
    <FeedSection title={strings.groups.notices} name="roadNotices">
      <ListSection>
        {notices.map((notice) => (
          <NoticeRow
            key={notice.id}
            notice={notice}
            roadName={route.segmentSpans.find(({ segmentId }) => segmentId === notice.segmentId)?.name}
          />
        ))}
      </ListSection>
    </FeedSection>
  );
}
