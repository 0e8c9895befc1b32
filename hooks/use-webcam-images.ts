import { useMemo } from 'react';
import type { WebcamImage } from '@/core/conditions/road-records';
import { useFeedRows } from './use-conditions';

/** The stored images by webcam id. */
export function useWebcamImages(): Map<string, WebcamImage> {
  const images = useFeedRows('webcamImages');
  return useMemo(() => new Map(images.map((image) => [image.webcamId, image])), [images]);
}
