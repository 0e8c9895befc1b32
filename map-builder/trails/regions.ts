import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { least } from 'd3-array';
import type { Polygon } from 'geojson';
import { toLatLon, type Coordinate } from '@/core/geo/lat-lon';
import { getPlaneDistanceM, projectToPlane, type PlanePoint } from '@/core/geo/plane';
import { foldName } from '@/core/places/fold-name';
import type { RegionId } from '@/core/trails/trail';
import { BuildError } from '@/map-builder/pipeline/stage';
import type { Municipalities } from '@/map-builder/places/municipalities';

export type RegionFinder = (point: PlanePoint) => RegionId;

/** The beginnings of the folded names of each region's municipalities. */
const MUNICIPALITY_PREFIXES: [region: RegionId, prefixes: string][] = [
  ['capital', 'reykjavik kopavog seltjarnar gardab hafnarfj mosfells kjosar'],
  ['reykjanes', 'reykjanes grindavik vogar sudurnes'],
  ['west', 'akranes skorradal hvalfj borgarb grundarfj helgafell stykkish snaefells dalab'],
  ['westfjords', 'bolungarv isafj reykhola talknafj vesturb sudavik arnes kaldrana strandab'],
  [
    'north',
    'huna blonduos skaga akrahr akureyr nordurth fjallab dalvik eyjafj horgar svalbard grytub skutust tjornes thingeyjar langanes',
  ],
  ['east', 'fjardab mulath vopnafj fljotsdal'],
  [
    'south',
    'hornafj vestmanna arborg myrdal skaftar asahr rangarth hrunam hverag olfus grimsnes skeida blaskoga floa',
  ],
];

/** A model-drawn approximation of the central highland, clockwise from Þórsmörk. It is no legal boundary. */
// prettier-ignore
const HIGHLANDS_RING: Coordinate[] = [
  [-19.62, 63.64], [-19.6, 63.76], [-19.85, 63.95], [-19.72, 64.12], [-19.85, 64.27], [-20.1, 64.38],
  [-20.6, 64.33], [-20.95, 64.42], [-20.9, 64.6], [-20.65, 64.76], [-20.85, 64.95], [-20.55, 65.12],
  [-19.8, 65.25], [-19.1, 65.18], [-18.3, 65.15], [-17.5, 65.25], [-16.9, 65.42], [-16.2, 65.52],
  [-15.7, 65.25], [-15.3, 64.98], [-14.95, 64.75], [-15, 64.52], [-15.55, 64.42], [-16.2, 64.22],
  [-16.8, 64.17], [-17.4, 64.12], [-18.1, 63.95], [-18.6, 63.8], [-18.85, 63.62], [-19.25, 63.62],
  [-19.62, 63.64],
];

/** Krýsuvík and Kleifarvatn are on the Reykjanes peninsula, but belong to a municipality of the capital area. */
// prettier-ignore
const KRYSUVIK_RING: Coordinate[] = [
  [-22.3, 63.75], [-22.3, 63.96], [-21.88, 63.96], [-21.88, 63.75], [-22.3, 63.75],
];

function projectRing(ring: Coordinate[]): Polygon {
  const points = ring.map(toLatLon).map(projectToPlane);
  return { type: 'Polygon', coordinates: [points.map(({ x, y }) => [x, y])] };
}

/** These take precedence over the municipalities. */
const DRAWN_AREAS: { region: RegionId; polygon: Polygon }[] = [
  { region: 'highlands', polygon: projectRing(HIGHLANDS_RING) },
  { region: 'reykjanes', polygon: projectRing(KRYSUVIK_RING) },
];

function findListedRegion(municipalityName: string): RegionId | undefined {
  const foldedName = foldName(municipalityName);
  return MUNICIPALITY_PREFIXES.find(([, prefixes]) =>
    prefixes.split(' ').some((prefix) => foldedName.startsWith(prefix)),
  )?.[0];
}

/** A point at sea, or in a municipality that is not listed, takes the region of the nearest listed one. */
export function createRegionFinder({ records, findName }: Municipalities): RegionFinder {
  const listedMunicipalities = records.flatMap(({ name, shape }) => {
    const region = findListedRegion(name);
    return region ? { name, region, position: shape.position } : [];
  });
  if (listedMunicipalities.length === 0)
    throw new BuildError('Cannot assign trail regions: no municipality has a known Icelandic name');

  return (point) => {
    const drawnArea = DRAWN_AREAS.find(({ polygon }) => booleanPointInPolygon([point.x, point.y], polygon));
    if (drawnArea) return drawnArea.region;
    const enclosingName = findName(point);
    const municipality =
      listedMunicipalities.find(({ name }) => name === enclosingName) ??
      least(listedMunicipalities, ({ position }) => getPlaneDistanceM(point, position))!;
    return municipality.region;
  };
}
