import { useEffect, useState } from 'react';
import { useServices } from './use-services';

/** The time in epoch milliseconds, refreshed every `intervalMs` in the foreground and on returning to it. */
export function useCurrentTime(intervalMs: number): number {
  const { clock, appState } = useServices();
  const [timeMs, setTimeMs] = useState(() => clock.getTimeMs());

  useEffect(() => {
    function refreshTime(): void {
      if (appState.getState() === 'active') setTimeMs(clock.getTimeMs());
    }
    const timer = setInterval(refreshTime, intervalMs);
    const unsubscribe = appState.subscribe(refreshTime);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [clock, appState, intervalMs]);

  return timeMs;
}
