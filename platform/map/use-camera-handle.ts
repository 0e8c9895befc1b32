import { useEffect, useImperativeHandle, useRef, type Ref } from 'react';
import type { CameraMove, MapViewHandle } from '@/core/map/map-view';

/** Exposes `moveCamera` on `ref`. Both phone renderers start asynchronously, so an early move is deferred. */
export function useCameraHandle(
  ref: Ref<MapViewHandle> | undefined,
  isReady: boolean,
  applyMove: (move: CameraMove) => void,
): void {
  const deferredMoveRef = useRef<CameraMove>(null);

  useImperativeHandle(ref, () => ({
    moveCamera(move) {
      if (isReady) applyMove(move);
      else deferredMoveRef.current = move;
    },
  }));

  useEffect(() => {
    if (!isReady || !deferredMoveRef.current) return;
    applyMove(deferredMoveRef.current);
    deferredMoveRef.current = null;
  });
}
