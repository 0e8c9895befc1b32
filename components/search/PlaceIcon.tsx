import type { ReactElement } from 'react';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { PLACE_SYMBOLS } from '@/constants/place-symbols';
import type { TileColorName } from '@/constants/theme';
import { isPlaceSubtype, type PlaceCategory, type PlaceSubtype } from '@/core/places/place';

const SUBTYPE_SYMBOLS: Record<PlaceSubtype, { icon: IconName; color: TileColorName }> = {
  volcano: { icon: 'volcano', color: 'brown' },
  mountain: PLACE_SYMBOLS.peak,
  valley: { icon: 'terrain', color: 'green' },
  river: { icon: 'wave', color: 'blue' },
  bay: PLACE_SYMBOLS.lake,
  island: { icon: 'island-variant', color: 'green' },
  beach: { icon: 'waves', color: 'brown' },
  district: { icon: 'map-marker-radius', color: 'green' },
  protectedArea: { icon: 'leaf', color: 'green' },
  farm: { icon: 'barn', color: 'grey' },
  building: { icon: 'home', color: 'grey' },
  airport: { icon: 'airplane', color: 'indigo' },
  church: { icon: 'church', color: 'grey' },
  museum: { icon: 'bank', color: 'purple' },
  lodging: { icon: 'bed', color: 'indigo' },
  food: { icon: 'silverware-fork-knife', color: 'orange' },
  groceries: { icon: 'cart', color: 'orange' },
  health: { icon: 'hospital-box', color: 'teal' },
  pharmacy: { icon: 'pill', color: 'teal' },
  hospital: { icon: 'hospital-building', color: 'teal' },
  police: { icon: 'police-badge', color: 'indigo' },
  toilets: { icon: 'human-male-female', color: 'grey' },
  ferry: { icon: 'ferry', color: 'indigo' },
  charger: { icon: 'ev-station', color: 'green' },
  service: { icon: 'storefront', color: 'grey' },
  address: { icon: 'home-map-marker', color: 'grey' },
  coordinates: { icon: 'crosshairs', color: 'teal' },
};

export function PlaceIcon({ category, size }: { category: PlaceCategory; size?: number }): ReactElement {
  const { icon, color } = isPlaceSubtype(category) ? SUBTYPE_SYMBOLS[category] : PLACE_SYMBOLS[category];
  return <IconTile icon={icon} color={color} size={size} />;
}
