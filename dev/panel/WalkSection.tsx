import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { toCoordinate } from '@/core/geo/lat-lon';
import type { Preview } from '@/dev/browser/preview';
import { PanelSection, Select, type PanelProps } from './controls';

const WALKING_SPEED_MS = 1.3;

/** Sets the fake phone's altitude from the Detailed map, when it is installed, as the position changes. */
function followTerrain({ phone, services }: Preview): () => void {
  return phone.store.subscribe(async ({ position }, previous) => {
    if (!position || position === previous.position) return;
    const heightGrid = await services.mapData.heightGrid.load();
    const [altitudeM] = (await heightGrid?.sampleElevations([toCoordinate(position)])) ?? [];
    if (altitudeM !== undefined) phone.store.setState({ altitudeM });
  });
}

export function WalkSection({ preview }: PanelProps): ReactElement {
  const line = useStore(preview.services.lineSelection.store, (state) => state.line);
  const [timeScale, setTimeScale] = useState('10');
  useEffect(() => followTerrain(preview), [preview]);

  function walkLine({ isReversed }: { isReversed: boolean }): void {
    const coordinates = line!.segments.flat();
    preview.movement.followLine(isReversed ? coordinates.reverse() : coordinates, {
      speedMs: WALKING_SPEED_MS,
      timeScale: Number(timeScale),
    });
  }

  return (
    <PanelSection title="Walk">
      <p>{line ? line.name : 'Choose “Show on map” on a trail, track or plan to walk it.'}</p>
      <Select label="Time scale" options={['1', '10', '60']} value={timeScale} onChange={setTimeScale} />
      <button disabled={!line} onClick={() => walkLine({ isReversed: false })}>
        Walk from the start
      </button>
      <button disabled={!line} onClick={() => walkLine({ isReversed: true })}>
        Walk from the end
      </button>
      <button onClick={() => preview.movement.advanceSeconds(300)}>Skip 5 minutes</button>
      <button onClick={() => preview.movement.stopMoving()}>Stand still</button>
    </PanelSection>
  );
}
