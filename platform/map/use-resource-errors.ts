import { LogManager } from '@maplibre/maplibre-react-native';
import { useEffect } from 'react';

type ErrorListener = (error: Error) => void;

const listeners = new Set<ErrorListener>();

// The library has one log handler for all maps. Returning false keeps its console output.
LogManager.onLog(({ level, message }) => {
  if (level === 'error' && message.includes('Failed to load')) {
    for (const listener of listeners) listener(new Error(message));
  }
  return false;
});

/** MapLibre Native has no event for an unreadable source, tile, glyph range or sprite; it only logs them. */
export function useResourceErrors(onError: ErrorListener | undefined): void {
  useEffect(() => {
    if (!onError) return;
    listeners.add(onError);
    return () => void listeners.delete(onError);
  }, [onError]);
}
