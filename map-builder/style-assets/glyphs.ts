import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { promisify } from 'node:util';
import { range } from 'fontnik';
import { GLYPH_PATH_TEMPLATE, MAP_FONTS } from '@/core/map-style/style-assets';

const FONT_DIRECTORY = resolve(__dirname, '../../assets/fonts');
const RANGE_LENGTH = 256;
const RANGE_COUNT = 256;

const renderRange = promisify(range);

/** Includes the empty ranges, because one missing range stops MapLibre Native from drawing a whole tile. */
export async function renderGlyphFiles(): Promise<Record<string, Uint8Array>> {
  const files: Record<string, Uint8Array> = {};
  for (const fontStack of Object.values(MAP_FONTS)) {
    const font = await readFile(resolve(FONT_DIRECTORY, `${fontStack}.ttf`));
    for (let start = 0; start < RANGE_COUNT * RANGE_LENGTH; start += RANGE_LENGTH) {
      const end = start + RANGE_LENGTH - 1;
      const path = GLYPH_PATH_TEMPLATE.replace('{fontstack}', fontStack).replace(
        '{range}',
        `${start}-${end}`,
      );
      files[path] = await renderRange({ font, start, end });
    }
  }
  return files;
}
