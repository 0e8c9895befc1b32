import { existsSync } from 'node:fs';
import { sumBy } from 'es-toolkit';
import sharp from 'sharp';
import { DEVICES, getScreenshotPath, listVariants } from './variants';

const GAP = 12;
const COLUMNS = listVariants('day');
const COLUMN_WIDTH = Math.max(...DEVICES.map(({ viewport }) => viewport.width)) + GAP;

function getRowTop(rowIndex: number) {
  return GAP + sumBy(DEVICES.slice(0, rowIndex), ({ viewport }) => viewport.height + GAP);
}

/** Lays out one row for each device, and one column for each theme and language. A failed tour leaves gaps. */
export async function writeContactSheet(stateDirectory: string) {
  const screenshots = DEVICES.flatMap((device, rowIndex) =>
    COLUMNS.map((variant, columnIndex) => ({
      input: getScreenshotPath(stateDirectory, device, variant),
      left: GAP + columnIndex * COLUMN_WIDTH,
      top: getRowTop(rowIndex),
    })),
  );
  const size = { width: GAP + COLUMNS.length * COLUMN_WIDTH, height: getRowTop(DEVICES.length) };
  await sharp({ create: { ...size, channels: 3, background: 'gray' } })
    .composite(screenshots.filter(({ input }) => existsSync(input)))
    .toFile(`${stateDirectory}.png`);
}
