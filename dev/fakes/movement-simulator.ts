import CheapRuler from 'cheap-ruler';
import { toLatLon, type Coordinate } from '@/core/geo/lat-lon';
import { getBearingDeg } from '@/core/geo/measure';
import type { FakePhone } from './fake-phone';

interface Traversal {
  line: Coordinate[];
  speedMs: number;
  travelledM: number;
}

export interface MovementSimulator {
  /** Starts from the line's first point. `timeScale` is the simulated seconds for each real second. */
  followLine(line: Coordinate[], options: { speedMs: number; timeScale?: number }): void;
  stopMoving(): void;
  setSignalLost(isSignalLost: boolean): void;
  /** Moves the clock forward, emitting one fix for each simulated second. */
  advanceSeconds(secondCount: number): Promise<void>;
}

/** Emits a fix each second from the fake phone's position, and moves that position along a line. */
export function startMovementSimulator(phone: FakePhone): MovementSimulator {
  let traversal: Traversal | null = null;
  let timeScale = 1;
  let isSignalLost = false;

  async function emitNextFix(): Promise<void> {
    const previousPosition = phone.store.getState().position;
    if (!previousPosition) return;
    let position = previousPosition;
    if (traversal) {
      traversal.travelledM += traversal.speedMs;
      position = toLatLon(
        new CheapRuler(traversal.line[0]![1], 'meters').along(traversal.line, traversal.travelledM),
      );
      phone.store.setState({ position });
    }
    if (isSignalLost) return;
    const hasMoved = position.lat !== previousPosition.lat || position.lon !== previousPosition.lon;
    const motion = hasMoved
      ? { speedMs: traversal?.speedMs, courseDeg: getBearingDeg(previousPosition, position) }
      : { speedMs: 0 };
    await phone.emitFix({ ...position, ...motion });
  }

  async function advanceSeconds(secondCount: number): Promise<void> {
    for (let second = 0; second < secondCount; second++) {
      phone.store.setState(({ clockOffsetMs }) => ({ clockOffsetMs: clockOffsetMs + 1000 }));
      await emitNextFix();
    }
  }

  setInterval(() => void emitNextFix().then(() => advanceSeconds(timeScale - 1)), 1000);
  void emitNextFix();

  return {
    advanceSeconds,
    followLine(line, options) {
      phone.store.setState({ position: toLatLon(line[0]!) });
      traversal = { line, speedMs: options.speedMs, travelledM: 0 };
      timeScale = options.timeScale ?? 1;
    },
    stopMoving() {
      traversal = null;
      timeScale = 1;
    },
    setSignalLost(isLost) {
      isSignalLost = isLost;
    },
  };
}
