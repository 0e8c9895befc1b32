import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { ReadonlyStore } from '@/core/adapters';
import { decodePolyline, encodePolyline } from '@/core/geo/encoded-polyline';
import type { Coordinate } from '@/core/geo/lat-lon';
import { isFixAccurate, isFixStale } from '@/core/location/fix';
import type { Services } from '@/core/services';
import { createStoredValue } from '@/core/storage/stored-value';
import { advanceLineProgress, indexLine, type IndexedLine, type LineProgress } from './line-progress';

export interface SelectedLine {
  type: 'trail' | 'track' | 'plan';
  id: string;
  name: string;
  distanceM: number;
  /** A track has one for each uninterrupted stretch; trails and plans have one. */
  segments: Coordinate[][];
}

interface LineSelectionState {
  line: SelectedLine | null;
  /** Null unless the user is on the line. */
  progress: LineProgress | null;
}

/** The trail, track or plan that is shown on the home map. */
export interface LineSelection {
  store: ReadonlyStore<LineSelectionState>;
  restoreState(): Promise<void>;
  /** Null removes the line. The state changes at once; the promise settles when it has been stored. */
  selectLine(line: SelectedLine | null): Promise<void>;
}

const storedLineSchema = z.object({
  type: z.enum(['trail', 'track', 'plan']),
  id: z.string(),
  name: z.string(),
  distanceM: z.number(),
  segments: z.array(z.string().min(1)).min(1),
});

export function createLineSelection({
  keyValueStore,
  location,
  clock,
}: Pick<Services, 'keyValueStore' | 'location' | 'clock'>): LineSelection {
  const storedLine = createStoredValue(keyValueStore, 'map.selectedLine', storedLineSchema);
  const store = createStore<LineSelectionState>(() => ({ line: null, progress: null }));
  let indexedLine: IndexedLine | null = null;

  function updateProgress(): void {
    const { fix } = location.store.getState();
    const { line, progress } = store.getState();
    if (!line || !fix || !isFixAccurate(fix) || isFixStale(fix, clock.getTimeMs())) return;
    indexedLine ??= indexLine(line.segments);
    store.setState({ progress: advanceLineProgress(indexedLine, progress, fix) });
  }

  function setLine(line: SelectedLine | null): void {
    indexedLine = null;
    store.setState({ line, progress: null });
    updateProgress();
  }

  location.store.subscribe(updateProgress);

  return {
    store,
    async restoreState() {
      const line = await storedLine.read();
      if (line) setLine({ ...line, segments: line.segments.map(decodePolyline) });
    },
    selectLine(line) {
      setLine(line);
      return line
        ? storedLine.write({ ...line, segments: line.segments.map(encodePolyline) })
        : storedLine.remove();
    },
  };
}
