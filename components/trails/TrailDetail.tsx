import { useMemo, type ReactElement } from 'react';
import { SampleMapLabel } from '@/components/map/SampleMapLabel';
import { LinePreview } from '@/components/profile/LinePreview';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ListSection } from '@/components/ui/ListSection';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { PLACE_SYMBOLS } from '@/constants/place-symbols';
import type { Trail } from '@/core/trails/trail';
import { selectMarkedWaypoints } from '@/core/trails/trail-stops';
import { useShowMap } from '@/hooks/use-app-navigation';
import { useServices } from '@/hooks/use-services';
import { useShowLine } from '@/hooks/use-show-line';
import { useStrings } from '@/hooks/use-strings';
import { useTheme } from '@/hooks/use-theme';
import { TrailStats } from './TrailStats';
import { TrailTimeline } from './TrailTimeline';

function TrailActions({ trail: { id, name, lengthM, geometry, trailhead } }: { trail: Trail }): ReactElement {
  const { planner } = useServices();
  const { common, trails } = useStrings();
  const showLine = useShowLine();
  const showMap = useShowMap();

  function routeToTrailhead(): void {
    planner.routeTo({ ...trailhead, label: trails.trailheadLabel(name) });
    showMap();
  }

  return (
    <ButtonRow>
      <Button label={trails.routeToTrailhead} variant="outlined" onPress={routeToTrailhead} />
      <Button
        label={common.showOnMap}
        onPress={() => showLine({ type: 'trail', id, name, distanceM: lengthM, segments: [geometry] })}
      />
    </ButtonRow>
  );
}

export function TrailDetail({ trail }: { trail: Trail }): ReactElement {
  const { trails, planner } = useStrings();
  const { colors, tileColors } = useTheme();
  const { name, lengthM, geometry, waypoints, fordCount } = trail;
  const segments = useMemo(() => [geometry], [geometry]);
  const markers = useMemo(
    () =>
      selectMarkedWaypoints(waypoints).map(({ type, distanceFromStartM }) => ({
        distanceFromStartM,
        color: type === 'ford' ? colors.danger : tileColors[PLACE_SYMBOLS[type].color],
        radius: type === 'ford' ? 3.5 : 5.5,
      })),
    [waypoints, colors, tileColors],
  );

  return (
    <Screen title={name} footer={<TrailActions trail={trail} />}>
      <SampleMapLabel />
      {trail.isPartial && <Notice tone="warning" message={trails.partial} />}
      <LinePreview
        name={name}
        segments={segments}
        distanceM={lengthM}
        profile={trail.profile}
        markers={markers}
      >
        <TrailStats trail={trail} />
      </LinePreview>
      {fordCount > 0 && (
        <Notice
          tone="warning"
          title={planner.hazards.fordCount(fordCount)}
          message={planner.hazards.fordCaution}
        />
      )}
      <TrailTimeline trail={trail} />
      {fordCount === 0 && <Notice message={planner.hazards.noMappedFords} />}
      <ListSection footer={trails.estimateNote} />
    </Screen>
  );
}
