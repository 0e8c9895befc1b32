import { Mutex } from 'async-mutex';
import type { FileSystem, ShareRequest } from '@/core/adapters';
import { yieldToEventLoop } from '@/core/async/yield-to-event-loop';
import type { PlanDraft } from '@/core/plans/route-plan';
import type { Services } from '@/core/services';
import type { Track } from '@/core/tracks/track';
import { getTrackPoints } from '@/core/tracks/track-repository';
import { STRINGS } from '@/locales';
import { writeRouteDocument, writeTrackDocument, type GpxRoute } from './gpx-document';
import { createGpxFileName } from './gpx-file-name';

/** Holds only the latest export. It outlives the share sheet, because the receiving app may read it later. */
const EXPORT_DIRECTORY = 'exports';
/** Small enough to format within about one frame. */
const POINTS_PER_PAGE = 1000;

const directoryMutex = new Mutex();

function writeExportFile(
  fileSystem: FileSystem,
  name: string,
  writeDocument: (writeChunk: (text: string) => Promise<void>) => Promise<void>,
): Promise<ShareRequest> {
  return directoryMutex.runExclusive(async () => {
    await fileSystem.deletePath(EXPORT_DIRECTORY);
    const path = `${EXPORT_DIRECTORY}/${createGpxFileName(name)}`;
    const file = await fileSystem.openFile(path);
    const encoder = new TextEncoder();
    let offset = 0;

    async function writeChunk(text: string): Promise<void> {
      const bytes = encoder.encode(text);
      await file.write(offset, bytes);
      offset += bytes.length;
      await yieldToEventLoop();
    }

    try {
      await writeDocument(writeChunk).finally(() => file.close());
    } catch (error) {
      await fileSystem.deletePath(EXPORT_DIRECTORY);
      throw error;
    }
    return { path, mimeType: 'application/gpx+xml', uti: 'com.topografix.gpx' };
  });
}

export function exportTrack(
  { fileSystem, userDatabase }: Pick<Services, 'fileSystem' | 'userDatabase'>,
  { id, name }: Pick<Track, 'id' | 'name'>,
): Promise<ShareRequest> {
  return writeExportFile(fileSystem, name, (writeChunk) =>
    writeTrackDocument(
      {
        name,
        readPoints: (startIndex) => getTrackPoints(userDatabase, id, { startIndex, limit: POINTS_PER_PAGE }),
      },
      writeChunk,
    ),
  );
}

/** Fords and closures become waypoints, named in the app's language. */
export function exportPlan(
  { fileSystem, settings }: Pick<Services, 'fileSystem' | 'settings'>,
  plan: PlanDraft,
): Promise<ShareRequest> {
  const { common, planner } = STRINGS[settings.getLanguage()];
  const itinerary = plan.waypoints.map(({ label }) => label).join(' – ');
  const route: GpxRoute = {
    name: plan.name,
    description: plan.isSample ? `${itinerary} (${common.sampleMap})` : itinerary,
    geometry: plan.geometry,
    waypoints: plan.hazards.map(({ lat, lon, type, name }) => ({
      lat,
      lon,
      type,
      name: name ? `${planner.hazards.types[type]}: ${name}` : planner.hazards.types[type],
    })),
  };
  return writeExportFile(fileSystem, plan.name, (writeChunk) => writeRouteDocument(route, writeChunk));
}

export function deleteExports(fileSystem: FileSystem): Promise<void> {
  return directoryMutex.runExclusive(() => fileSystem.deletePath(EXPORT_DIRECTORY));
}
