import { chunk } from 'es-toolkit/array';
import type { Adapters, FileSystem } from '@/core/adapters';
import type { FeedProgress, FeedResult } from './feed';
import { deleteUnusedImages } from './image-files';
import type { ConditionsClient } from './providers/conditions-client';
import { isMissingResource } from './providers/provider-error';
import type { Webcam, WebcamImage } from './road-records';

/** The size of a full refresh: about 500 views of 30 KB. */
export const WEBCAM_DOWNLOAD_SIZE_BYTES = 15e6;

const IMAGE_DIRECTORY = 'conditions/webcams';
const CONCURRENT_REQUEST_COUNT = 5;

interface DownloadOptions {
  webcams: Webcam[];
  previousImages: WebcamImage[];
  onProgress(progress: FeedProgress): void;
}

/**
 * Stores the image of every webcam, in the order of the list. A view that is not downloaded keeps its previous
 * image and counts as skipped. Rejects when no image could be stored.
 */
export async function downloadWebcamImages(
  { fileSystem, clock, networkType }: Pick<Adapters, 'fileSystem' | 'clock' | 'networkType'>,
  client: ConditionsClient,
  { webcams, previousImages, onProgress }: DownloadOptions,
): Promise<FeedResult<WebcamImage>> {
  const fetchedAtMs = clock.getTimeMs();
  // The user has agreed to mobile data only if the refresh started on it.
  const allowedNetworkTypes = ['wifi', networkType.getState()];
  const images = new Map(previousImages.map((image) => [image.webcamId, image]));
  const errors: unknown[] = [];
  let storedCount = 0;

  async function storeImage([index, { id }]: [number, Webcam]): Promise<void> {
    const { bytes, extension, lastModifiedMs } = await client.fetchImage(id);
    const imagePath = `${IMAGE_DIRECTORY}/${fetchedAtMs}-${index}.${extension}`;
    await fileSystem.writeFile(imagePath, bytes);
    images.set(id, { webcamId: id, imagePath, imageTimeMs: lastModifiedMs, fetchedAtMs });
    storedCount += 1;
  }

  for (const batch of chunk([...webcams.entries()], CONCURRENT_REQUEST_COUNT)) {
    onProgress({ doneCount: storedCount + errors.length, totalCount: webcams.length });
    const results = await Promise.allSettled(batch.map(storeImage));
    const batchErrors = results.flatMap((result) => (result.status === 'rejected' ? [result.reason] : []));
    errors.push(...batchErrors);

    const isOutage = batchErrors.length === batch.length && !batchErrors.some(isMissingResource);
    if (isOutage || !allowedNetworkTypes.includes(networkType.getState())) break;
  }

  if (storedCount === 0) throw errors.at(-1);
  return {
    rows: webcams.flatMap(({ id }) => images.get(id) ?? []),
    skippedRowCount: webcams.length - storedCount,
    exportedAtMs: null,
  };
}

export function deleteUnusedWebcamImages(fileSystem: FileSystem, images: WebcamImage[]): Promise<void> {
  return deleteUnusedImages(fileSystem, IMAGE_DIRECTORY, images);
}
