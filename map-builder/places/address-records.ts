import { groups } from 'd3-array';
import { listBaseForms } from '@/core/places/declension';
import { foldName } from '@/core/places/fold-name';
import type { PlaceCategory } from '@/core/places/place';
import { toSearchKey } from '@/core/places/search-key';
import { computeBox, createPointShape, joinShapes, toPosition } from '@/map-builder/geometry/shapes';
import { classifyBuildingName, isWayName } from './classify-name';
import type { Localities } from './localities';
import { createPlaceRecord, type PlaceRecord } from './place-record';
import type { Address } from './read-addresses';

/** Plots, road verges, car parks and substations, which nobody looks for by name. */
const UTILITY_NAME_PATTERN =
  /spild|millisp|vegs[vt]æði|vegslóði|bílastæði|bílskúr|leikvöllur|spennist|dreifist|dælust|tengivirki|borhola|(^| )(lóð|land)( |$)|^(í|á|við|úr) /i;
/** The parts of a divided farm: `Háls II`, `Steinar 2 og 3`. */
const PART_NUMBER_PATTERN = / (\d|[IVX]+(?!\p{Ll})).*$/u;
const MIN_RURAL_STREET_HOUSE_COUNT = 8;

const SUFFIX_CATEGORIES: [pattern: RegExp, category: PlaceCategory][] = [
  [/neyðarskýli|björgunarskýli|skipbrotsmanna/i, 'shelter'],
  [/sæluhús|fjallaskáli|gönguskáli|(gangna|leitar)manna(skáli|hús|kofi)/i, 'hut'],
  [/^viti$/i, 'lighthouse'],
  [/hleðslustöð/i, 'charger'],
];

function toBuildingRecord(name: string, category: PlaceCategory | null, address: Address): PlaceRecord {
  return createPlaceRecord({
    source: 'addresses',
    name,
    category: category ?? 'building',
    role: category ? 'facility' : 'dwelling',
    shape: createPointShape(address),
  });
}

/** Buildings that have their own name, and huts, lighthouses and chargers that are registered as parts of a plot. */
function listBuildingRecords(address: Address): PlaceRecord[] {
  const { name, buildingName, suffix } = address;
  const suffixCategory = SUFFIX_CATEGORIES.find(([pattern]) => pattern.test(suffix))?.[1];
  if (/^\p{Lu}\p{Ll}/u.test(buildingName) && !UTILITY_NAME_PATTERN.test(buildingName))
    return [toBuildingRecord(buildingName, suffixCategory ?? classifyBuildingName(buildingName), address)];
  return suffixCategory ? [toBuildingRecord(name, suffixCategory, address)] : [];
}

/** The register's dative, when the app's declension rules would not lead from it to the name. */
function listIrregularForms({ name, dativeName }: Address): string[] {
  const [key, dativeKey] = [toSearchKey(foldName(name)), toSearchKey(foldName(dativeName))];
  const isSameName = dativeKey[0] === key[0] && Math.abs(dativeKey.length - key.length) <= 2;
  return isSameName && dativeKey !== key && !listBaseForms(dativeKey).includes(key) ? [dativeName] : [];
}

/** `addresses` share a name and a postcode. They are one street, or else one record each. */
function toRecords(addresses: Address[], localities: Localities): PlaceRecord[] {
  const { name } = addresses[0]!;
  const otherNames = listIrregularForms(addresses[0]!);
  const isInTown = localities.isInTown(toPosition(addresses[0]!));
  const facilityCategory = classifyBuildingName(name);
  const records = addresses.map((address) => {
    const { houseNumber: number, houseLetter: letter } = address;
    const record = { ...toBuildingRecord(name, facilityCategory, address), otherNames };
    if (number !== null) record.houses = [{ number, letter, ...record.shape.position }];
    if (!facilityCategory && !isInTown) record.category = 'farm';
    if (!facilityCategory && address.suffix !== '' && number === null) record.role = 'evidence';
    return record;
  });

  const numberedRecords = records.filter((record) => record.houses.length > 0);
  if (numberedRecords.length === 0) return records;
  const shapes = numberedRecords.map((record) => record.shape);
  const shape = { ...joinShapes(shapes), boxes: [computeBox(shapes.map(({ position }) => position))] };
  const isStreet = isWayName(name) || shapes.length >= MIN_RURAL_STREET_HOUSE_COUNT || isInTown;
  if (!isStreet) return records;
  const houses = numberedRecords.flatMap((record) => record.houses);
  return [
    createPlaceRecord({
      source: 'addresses',
      name,
      otherNames,
      category: 'street',
      role: 'way',
      shape,
      houses,
    }),
  ];
}

/** Converts the register to streets with their houses, farms, named buildings, huts and lighthouses. */
export function listAddressRecords(addresses: Address[], localities: Localities): PlaceRecord[] {
  const namedAddresses = addresses
    .filter(({ name }) => !UTILITY_NAME_PATTERN.test(name))
    .map((address) => ({
      ...address,
      name: address.name.replace(PART_NUMBER_PATTERN, ''),
      dativeName: address.dativeName.replace(PART_NUMBER_PATTERN, ''),
    }));
  return [
    ...groups(namedAddresses, ({ name, postcode }) => `${postcode} ${name}`).flatMap(([, namesakes]) =>
      toRecords(namesakes, localities),
    ),
    ...namedAddresses.flatMap(listBuildingRecords),
  ];
}
