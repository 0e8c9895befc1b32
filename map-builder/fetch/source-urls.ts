export const DEM_RESOLUTIONS_M = [2, 10, 20, 50] as const;
type DemResolutionM = (typeof DEM_RESOLUTIONS_M)[number];

/** Several URLs are the tiles of one raster, or WFS layers that are merged into one file. */
export type SourceUrls = Record<
  'osm' | 'addresses' | 'placeNames' | 'land' | 'roadSegments' | 'dem',
  string[]
>;

/** The other numbers up to 83 would be all sea. */
const DEM_TILE_NUMBERS = [
  0, 1, 2, 5, 6, 7, 8, 9, 11, 12, 13, 14, 15, 16, 17, 18, 19, 20, 22, 23, 24, 25, 26, 27, 28, 29, 30, 31, 32,
  33, 34, 35, 36, 37, 38, 39, 40, 41, 42, 43, 44, 45, 46, 47, 48, 49, 50, 51, 52, 53, 56, 57, 58, 59, 60, 61,
  62, 63, 64, 67, 68, 69, 70, 71, 72, 73, 80, 81, 82, 83,
];

/** In EPSG:3057, because the server rounds degrees to about 10 m. Paging needs the stable order. */
function getIs50vUrl(layerName: string): string {
  return `https://gis.natt.is/geoserver/wfs?service=WFS&version=2.0.0&request=GetFeature&typeNames=IS_50V:${layerName}&outputFormat=application/json&srsName=EPSG:3057&sortBy=id&count=5000`;
}

function getDemUrls(resolutionM: DemResolutionM): string[] {
  if (resolutionM !== 2)
    return [
      `https://ftp.natt.is/gisdata/raster/IslandsDEMv1.0_${resolutionM}x${resolutionM}m_isn93_zmasl.tif`,
    ];
  return DEM_TILE_NUMBERS.map(
    (tileNumber) =>
      `https://gis.natt.is/gisdata/public/IslandsDEM/v1.0/IslandsDEMv1.0_2x2m_zmasl_isn2016_${String(tileNumber).padStart(2, '0')}.tif`,
  );
}

export function getSourceUrls(demResolutionM: DemResolutionM): SourceUrls {
  return {
    osm: ['https://download.geofabrik.de/europe/iceland-latest.osm.pbf'],
    addresses: ['https://hmsstgsftpprodweu001.blob.core.windows.net/fasteignaskra/Stadfangaskra.csv'],
    placeNames: ['ornefni_punktar', 'ornefni_linur', 'ornefni_flakar'].map(getIs50vUrl),
    land: [getIs50vUrl('strandlina_flakar')],
    roadSegments: [
      'https://gagnaveita.vegagerdin.is/geoserver/gis/ows?service=WFS&version=1.0.0&request=GetFeature&typeName=gis:faerdferlar2017_1&srsName=EPSG:4326&outputFormat=application/json&cql_filter=NAKVAEMNIFERLIS=0',
    ],
    dem: getDemUrls(demResolutionM),
  };
}
