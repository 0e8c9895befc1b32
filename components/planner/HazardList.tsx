import type { ReactElement } from 'react';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import type { Hazard } from '@/core/routing/route';
import { useFormatter, useStrings } from '@/hooks/use-strings';
import { HAZARD_ICONS } from './hazard-icons';

type ListedHazard = Pick<Hazard, 'type' | 'name' | 'distanceFromStartM'> & Partial<Pick<Hazard, 'distanceM'>>;

interface HazardListProps<Item> {
  hazards: Item[];
  onPress?(hazard: Item): void;
}

/** Fords and closures in route order. The footer always says that the list may be incomplete. */
export function HazardList<Item extends ListedHazard>({
  hazards,
  onPress,
}: HazardListProps<Item>): ReactElement {
  const strings = useStrings().planner.hazards;
  const { formatDistance } = useFormatter();

  function describeLocation({ type, distanceFromStartM, distanceM }: Item): string {
    const location = strings.fromStart(formatDistance(distanceFromStartM));
    return type !== 'ford' && distanceM
      ? `${location} · ${strings.length(formatDistance(distanceM))}`
      : location;
  }

  return (
    <ListSection
      title={hazards.length > 0 ? strings.title : undefined}
      footer={hazards.some(({ type }) => type === 'ford') ? strings.fordCaution : strings.noMappedFords}
    >
      {hazards.map((hazard, index) => (
        <ListRow
          key={index}
          leading={<IconTile icon={HAZARD_ICONS[hazard.type]} color="danger" />}
          title={[strings.types[hazard.type], hazard.name].filter(Boolean).join(': ')}
          titleColor="danger"
          subtitle={describeLocation(hazard)}
          onPress={onPress && (() => onPress(hazard))}
        />
      ))}
    </ListSection>
  );
}
