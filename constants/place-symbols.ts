import type { PlaceType } from '@/core/places/place';
import type { TileColorName } from './theme';

/** The Material Design Icons glyph and the colour of each place type, for lists and for the map's sprites. */
export const PLACE_SYMBOLS = {
  place: { icon: 'map-marker', color: 'grey' },
  town: { icon: 'home-city', color: 'indigo' },
  street: { icon: 'sign-direction', color: 'grey' },
  peak: { icon: 'image-filter-hdr', color: 'brown' },
  lake: { icon: 'waves', color: 'blue' },
  glacier: { icon: 'snowflake', color: 'blue' },
  road: { icon: 'road-variant', color: 'grey' },
  trail: { icon: 'hiking', color: 'green' },
  hut: { icon: 'home-variant', color: 'orange' },
  shelter: { icon: 'home-plus', color: 'orange' },
  campsite: { icon: 'tent', color: 'green' },
  waterfall: { icon: 'waterfall', color: 'blue' },
  hotSpring: { icon: 'heat-wave', color: 'teal' },
  pool: { icon: 'swim', color: 'blue' },
  cave: { icon: 'tunnel', color: 'brown' },
  lighthouse: { icon: 'lighthouse', color: 'indigo' },
  viewpoint: { icon: 'binoculars', color: 'purple' },
  attraction: { icon: 'star', color: 'purple' },
  fuel: { icon: 'gas-station', color: 'grey' },
} as const satisfies Record<PlaceType, { icon: string; color: TileColorName }>;
