import sharp from 'sharp';
import { DEVICES, type Variant } from './variants';

export interface Screenshot extends Variant {
  path: string;
}

const GAP = 12;
const COLUMNS = ['day en', 'day is', 'night en', 'night is'];

/** Lays out one row for each device, and one column for each theme and language. */
export async function writeContactSheet(screenshots: Screenshot[], outputPath: string) {
  const [largeDevice, smallDevice] = DEVICES;
  const columnWidth = largeDevice.viewport.width + GAP;
  const secondRowTop = largeDevice.viewport.height + 2 * GAP;
  const width = GAP + COLUMNS.length * columnWidth;
  const height = secondRowTop + smallDevice.viewport.height + GAP;
  await sharp({ create: { width, height, channels: 3, background: 'gray' } })
    .composite(
      screenshots.map(({ path, device, nightMode, language }) => ({
        input: path,
        left: GAP + COLUMNS.indexOf(`${nightMode} ${language}`) * columnWidth,
        top: device === largeDevice ? GAP : secondRowTop,
      })),
    )
    .toFile(outputPath);
}
