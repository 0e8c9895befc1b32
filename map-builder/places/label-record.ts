import type { Place } from '@/core/places/place';

/** Written by the `places` stage as a JSON array, and read by the `labels` stage. */
export const LABEL_RECORDS_FILE = 'label-records.json';

/** A merged place that can be labelled as a point. Streets, house numbers, roads and trails are left out. */
export interface LabelRecord extends Pick<
  Place,
  'id' | 'name' | 'type' | 'category' | 'lat' | 'lon' | 'elevationM'
> {
  /** From 0 (a hayfield) to 100 (Reykjavík, Vatnajökull). */
  prominence: number;
  /** Selects the typography. */
  theme: 'settlement' | 'farm' | 'land' | 'water' | 'sea' | 'ice' | 'business';
  /** IS 50V's size class, where that source has the place. */
  sizeClass: 'large' | 'medium' | 'small' | null;
}
