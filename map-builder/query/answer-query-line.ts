import { z } from 'zod';
import type { MapData } from '@/core/map-data';
import { getElapsedMs } from './elapsed-time';
import { answerNearestQuery, answerSearchQuery } from './place-queries';
import { answerRouteQuery } from './route-query';

const QUERY_TYPES = [
  { key: 'search', resource: 'placeIndex', answerQuery: answerSearchQuery },
  { key: 'nearest', resource: 'placeIndex', answerQuery: answerNearestQuery },
  { key: 'route', resource: 'router', answerQuery: answerRouteQuery },
] as const;

/** `elapsedMs` excludes opening the package's files, which the app does once. A response can state its own. */
export async function answerQueryLine(mapData: MapData, line: string): Promise<object> {
  try {
    const query = z.looseObject({}).parse(JSON.parse(line.trim()));
    const queryType = QUERY_TYPES.find(({ key }) => key in query);
    if (!queryType)
      throw new Error(`Expected one of the keys ${QUERY_TYPES.map(({ key }) => key).join(', ')}`);
    await mapData[queryType.resource].load();
    const startMs = performance.now();
    const response = await queryType.answerQuery(mapData, query);
    return 'elapsedMs' in response ? response : { ...response, elapsedMs: getElapsedMs(startMs) };
  } catch (error) {
    return { error: error instanceof z.ZodError ? z.prettifyError(error) : (error as Error).message };
  }
}
