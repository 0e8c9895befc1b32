import type { ReactElement } from 'react';
import { IconTile } from '@/components/ui/IconTile';
import { ListSection } from '@/components/ui/ListSection';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { usePlannerState } from '@/hooks/use-planner';
import { useServices } from '@/hooks/use-services';
import { useStrings } from '@/hooks/use-strings';
import { VehiclePicker } from './VehiclePicker';

const TOGGLES = [
  { key: 'allowFRoads', icon: 'image-filter-hdr', color: 'purple' },
  { key: 'allowTracks', icon: 'tire', color: 'brown' },
  { key: 'avoidFords', icon: 'waves', color: 'blue' },
] as const;

export function RouteOptionsSection(): ReactElement {
  const { planner } = useServices();
  const strings = useStrings().planner;
  const options = usePlannerState((state) => state.options);
  const fRoadOutcome = usePlannerState(({ result }) =>
    result.status === 'found' ? result.fRoadOutcome : null,
  );

  return (
    <ListSection footer={fRoadOutcome ? strings.alternatives[fRoadOutcome] : undefined}>
      <VehiclePicker />
      {TOGGLES.map(({ key, icon, color }) => (
        <SwitchRow
          key={key}
          title={strings.toggles[key]}
          leading={<IconTile icon={icon} color={color} />}
          isOn={options[key]}
          onChange={(isOn) => planner.updateOptions({ [key]: isOn })}
        />
      ))}
    </ListSection>
  );
}
