import { join } from 'node:path';
import sharp from 'sharp';
import { BRAND_COLORS, CAIRN_STONE_PATHS, CAIRN_STROKE_WIDTH } from '@/constants/cairn';
import { ROOT_DIRECTORY } from './paths';

interface IconDefinition {
  fileName: string;
  /** The cairn's height as a fraction of the image's. Android masks an adaptive icon to its central 61 %. */
  scale: number;
  color: string;
  background?: string;
  sizePx?: number;
}

const ICONS: IconDefinition[] = [
  { fileName: 'icon.png', scale: 0.72, color: BRAND_COLORS.stone, background: BRAND_COLORS.background },
  { fileName: 'adaptive-foreground.png', scale: 0.48, color: BRAND_COLORS.stone },
  { fileName: 'adaptive-monochrome.png', scale: 0.48, color: 'white' },
  { fileName: 'notification.png', scale: 0.95, color: 'white', sizePx: 96 },
  { fileName: 'splash-day.png', scale: 0.7, color: BRAND_COLORS.stone },
  { fileName: 'splash-night.png', scale: 0.7, color: BRAND_COLORS.nightStone },
];

async function renderIcon({
  fileName,
  scale,
  color,
  background,
  sizePx = 1024,
}: IconDefinition): Promise<void> {
  const side = 100 / scale;
  const origin = (100 - side) / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="${origin} ${origin + 2} ${side} ${side}">
    <path d="${CAIRN_STONE_PATHS.join('')}" fill="${color}" stroke="${color}" stroke-width="${CAIRN_STROKE_WIDTH}" stroke-linejoin="round"/>
  </svg>`;
  await sharp(Buffer.from(svg))
    .flatten(background ? { background } : false)
    .toFile(join(ROOT_DIRECTORY, 'assets/icons', fileName));
}

void Promise.all(ICONS.map(renderIcon));
