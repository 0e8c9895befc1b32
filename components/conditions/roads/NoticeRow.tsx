import type { ReactElement } from 'react';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import type { RoadNotice } from '@/core/conditions/road-records';
import { useIsFeedOutdated } from '@/hooks/use-conditions';
import { useLanguage } from '@/hooks/use-settings';
import { useStrings } from '@/hooks/use-strings';
import { getNoticeAppearance } from './road-appearance';

export function NoticeRow({
  notice,
  roadName,
}: {
  notice: RoadNotice;
  roadName?: string | null;
}): ReactElement {
  const strings = useStrings().conditions.roads;
  const language = useLanguage();
  const { tile } = getNoticeAppearance(notice, useIsFeedOutdated('roadNotices'));
  return (
    <ListRow
      leading={<IconTile {...tile} />}
      title={notice.title[language] || strings.notice}
      subtitle={[roadName, notice.text[language]].filter(Boolean).join(' · ')}
    />
  );
}
