import { millisecondsInHour } from 'date-fns/constants';
import sharp from 'sharp';
import type { Bounds } from '@/core/geo/lat-lon';
import type { ResponseContext } from './configuration';
import type { LocatedSegment } from './sites';
import { computeWeather, type ModelWeather } from './weather-model';

const WIDTH = 750;
const HEIGHT = 552;
const MAP_HEIGHT = 522;
const CELL_SIZE = 6;
const [WEST, SOUTH, EAST, NORTH]: Bounds = [-25.2, 63, -12.8, 66.8];

interface ChartType {
  productSuffix: string;
  title: string;
  field: keyof ModelWeather;
  /** The lower limit of each colour. */
  limits: number[];
  colors: string[];
}

const CHART_TYPES: ChartType[] = [
  {
    productSuffix: '_urk-msl-10uv',
    title: 'Precipitation, mm/h',
    field: 'precipMmPerH',
    limits: [0, 0.1, 0.5, 1, 2, 4],
    colors: ['#FFFFFF', '#F6F3A8', '#B8E08C', '#62C08A', '#3E9BC8', '#4058B8'],
  },
  {
    productSuffix: '_10uv',
    title: 'Wind, m/s',
    field: 'windMs',
    limits: [0, 4, 8, 12, 16, 20, 24],
    colors: ['#FFFFFF', '#CDEBB8', '#86CF9A', '#6CB4DE', '#6A7FD6', '#A666C8', '#D9589A'],
  },
  {
    productSuffix: '_2t',
    title: 'Temperature, °C',
    field: 'tempC',
    limits: [-30, -8, -4, 0, 4, 8, 12, 16],
    colors: ['#7F8FDB', '#92B8EC', '#C5E0F5', '#D5EDC8', '#F4F2B0', '#F9DC8C', '#F6B872', '#EE8C5C'],
  },
  {
    productSuffix: '_tcc_lcc_mcc_hcc',
    title: 'Cloud cover, %',
    field: 'cloudPct',
    limits: [0, 20, 40, 60, 80],
    colors: ['#FFFFFF', '#DFEADD', '#B9D2B8', '#8FB593', '#679873'],
  },
];

function drawField({ field, limits, colors }: ChartType, timeMs: number, context: ResponseContext): string {
  const cells: string[] = [];
  for (let y = 0; y < MAP_HEIGHT; y += CELL_SIZE)
    for (let x = 0; x < WIDTH; x += CELL_SIZE) {
      const point = {
        lon: WEST + (x / WIDTH) * (EAST - WEST),
        lat: NORTH - (y / MAP_HEIGHT) * (NORTH - SOUTH),
      };
      const value = computeWeather(point, timeMs, context)[field];
      const color = colors[limits.findLastIndex((limit) => value >= limit)];
      cells.push(`<rect x="${x}" y="${y}" width="${CELL_SIZE}" height="${CELL_SIZE}" fill="${color}"/>`);
    }
  return cells.join('');
}

/** The roads outline the country, and are much quicker to read than the coastline. */
function drawRoads(segments: LocatedSegment[]): string {
  const paths = segments
    .flatMap(({ lines }) => lines)
    .map(({ coordinates }) => {
      const points = coordinates.map(([lon, lat]) =>
        [((lon - WEST) / (EAST - WEST)) * WIDTH, ((NORTH - lat) / (NORTH - SOUTH)) * MAP_HEIGHT].map(
          (value) => value.toFixed(1),
        ),
      );
      return `M${points.join(' ')}`;
    });
  return `<path d="${paths.join('')}" fill="none" stroke="#333" stroke-width="0.8"/>`;
}

function drawLegend({ limits, colors }: ChartType): string {
  const swatchWidth = WIDTH / limits.length;
  const swatches = limits.map(
    (
      limit,
      index,
    ) => `<rect x="${index * swatchWidth}" y="${MAP_HEIGHT}" width="${swatchWidth}" height="30" fill="${colors[index]}" stroke="#333"/>
      <text x="${index * swatchWidth + 6}" y="${MAP_HEIGHT + 21}">${limit}</text>`,
  );
  return swatches.join('');
}

/** Renders `{product}/{YYMMDD_HHMM}_{step}.{ext}`; null when the path is not a chart's. */
export async function renderChartImage(
  { product, fileName }: { product: string; fileName: string },
  segments: LocatedSegment[],
  context: ResponseContext,
): Promise<Buffer | null> {
  const chartType = CHART_TYPES.find(({ productSuffix }) => product.endsWith(productSuffix));
  const match = /^(\d\d)(\d\d)(\d\d)_(\d\d)00_(\d{1,3})\.(gif|png)$/.exec(fileName);
  if (!chartType || !match) return null;

  const [, year, month, day, hour, stepH, extension] = match;
  const timeMs = Date.parse(`20${year}-${month}-${day}T${hour}:00Z`) + Number(stepH) * millisecondsInHour;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}" font-family="sans-serif" font-size="17">
    ${drawField(chartType, timeMs, context)}${drawRoads(segments)}${drawLegend(chartType)}
    <rect width="${WIDTH}" height="28" fill="#FFF" opacity="0.85"/>
    <text x="16" y="20">SYNTHETIC CHART · ${chartType.title} · ${new Date(timeMs).toUTCString()}</text>
  </svg>`;
  const image = sharp(Buffer.from(svg));
  return (extension === 'gif' ? image.gif({ effort: 1 }) : image.png()).toBuffer();
}
