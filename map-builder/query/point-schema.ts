import { z } from 'zod';
import type { LatLon } from '@/core/geo/lat-lon';

/** A point in a query: `[lat, lon]`. */
export const pointSchema = z
  .tuple([z.number().min(-90).max(90), z.number().min(-180).max(180)])
  .transform(([lat, lon]): LatLon => ({ lat, lon }));
