import type { Place } from '@/core/places/place';
import type { Strings } from '@/locales';
import type { Formatter } from '@/locales/formatter';

/** The name, or the category of a place that has none. */
export function getPlaceTitle(place: Place, { search }: Strings): string {
  return place.name || search.categories[place.category];
}

/** `Peak · 1,491 m · Rangárþing ytra` */
export function describePlace(place: Place, { search }: Strings, formatter: Formatter): string {
  return [
    place.name && search.categories[place.category],
    place.elevationM !== null && formatter.formatElevation(place.elevationM),
    place.locality,
  ]
    .filter(Boolean)
    .join(' · ');
}
