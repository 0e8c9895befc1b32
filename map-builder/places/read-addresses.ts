import { readFile } from 'node:fs/promises';
import { gunzipSync } from 'node:zlib';
import { parse } from 'csv-parse/sync';
import type { LatLon } from '@/core/geo/lat-lon';
import { isInMapRegion } from '@/core/places/parse-coordinates';
import { readSource } from '@/map-builder/sources/source-files';
import { normalizeName } from './place-record';

const REQUIRED_COLUMNS = ['HEITI_NF', 'HUSNR', 'POSTNR', 'N_HNIT_WGS84', 'E_HNIT_WGS84'];
const HEADER_PATTERN = /^.*HEITI_NF.*$/im;

/** A row of Staðfangaskrá, the national address register. */
export interface Address extends LatLon {
  /** The street or the farm. */
  name: string;
  dativeName: string;
  houseNumber: number | null;
  houseLetter: string;
  /** What the plot is when it is not the main building, such as `lóð 2` or `sæluhús`. */
  suffix: string;
  buildingName: string;
  postcode: number | null;
}

type Row = Record<string, string | undefined>;

function readText(row: Row, column: string): string {
  return normalizeName(row[column] ?? '');
}

function readNumber(row: Row, column: string): number | null {
  const text = readText(row, column);
  if (text === '') return null;
  const value = Number(text.replace(',', '.').replace('−', '-').replaceAll(' ', ''));
  if (!Number.isFinite(value)) throw new Error(`expected a number in ${column}, got "${text}"`);
  return value;
}

/** Null for a row without a name or a position, which the register has a few of. */
function toAddress(row: Row): Address | null {
  const name = readText(row, 'HEITI_NF');
  if (name === '') return null;
  const lat = readNumber(row, 'N_HNIT_WGS84');
  const lon = readNumber(row, 'E_HNIT_WGS84');
  if (lat === null || lon === null || !isInMapRegion({ lat, lon })) return null;
  return {
    name,
    dativeName: readText(row, 'HEITI_TGF'),
    houseNumber: readNumber(row, 'HUSNR'),
    houseLetter: readText(row, 'BOKST').toUpperCase(),
    suffix: readText(row, 'VIDSK'),
    buildingName: readText(row, 'SERHEITI'),
    postcode: readNumber(row, 'POSTNR'),
    lat,
    lon,
  };
}

function parseHeader(header: string[]): string[] {
  const columns = header.map((column) => column.trim().toUpperCase());
  const missingColumns = REQUIRED_COLUMNS.filter((column) => !columns.includes(column));
  if (missingColumns.length > 0) throw new Error(`the header lacks ${missingColumns.join(', ')}`);
  return columns;
}

/** Parses the register as published, or as a spreadsheet saves it. `bytes` must be UTF-8. */
export function parseAddresses(bytes: Uint8Array): Address[] {
  const text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  const header = HEADER_PATTERN.exec(text);
  if (!header) throw new Error(`expected a header with ${REQUIRED_COLUMNS.join(', ')}`);
  const precedingLineCount = text.slice(0, header.index).split('\n').length - 1;

  const addresses = parse<Address, Row>(text.slice(header.index), {
    columns: parseHeader,
    delimiter: /[,;\t|]/.exec(header[0])?.[0],
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_quotes: true,
    skip_empty_lines: true,
    trim: true,
    on_record(row, { lines }) {
      try {
        return toAddress(row);
      } catch (error) {
        throw new Error(`line ${precedingLineCount + lines}: ${(error as Error).message}`);
      }
    },
  });
  if (addresses.length === 0) throw new Error('no row has a name and WGS 84 coordinates in Iceland');
  return addresses;
}

export function readAddresses(sourcesDirectory: string): Promise<Address[]> {
  return readSource(sourcesDirectory, 'addresses', async (path) =>
    parseAddresses(gunzipSync(await readFile(path))),
  );
}
