import potpack from 'potpack';
import sharp from 'sharp';
import { serializeArtwork } from '@/core/map-style/artwork';
import { SPRITE_PATH } from '@/core/map-style/style-assets';
import { computeSignedDistanceField } from './signed-distance-field';
import type { Sprite } from './sprites';

const SVG_DPI = 72;
const CHANNEL_COUNT = 4;
const ALPHA_CHANNEL = 3;

interface RenderedSprite extends Sprite {
  pixels: Buffer;
  width: number;
  height: number;
}

async function renderSprite(sprite: Sprite, pixelRatio: number): Promise<RenderedSprite> {
  const svg = Buffer.from(serializeArtwork(sprite.artwork));
  const { data: pixels, info } = await sharp(svg, { density: SVG_DPI * pixelRatio })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  if (sprite.isSdf) {
    const alphas = pixels.filter((_, index) => index % CHANNEL_COUNT === ALPHA_CHANNEL);
    computeSignedDistanceField(alphas, width, pixelRatio).forEach((value, index) => {
      pixels[index * CHANNEL_COUNT + ALPHA_CHANNEL] = value;
    });
  }
  return { ...sprite, pixels, width, height };
}

/** Returns the sheet and its index, by file name. */
export async function renderSpriteFiles(
  sprites: Sprite[],
  pixelRatio: 1 | 2,
): Promise<Record<string, Uint8Array>> {
  const renderedSprites = await Promise.all(sprites.map((sprite) => renderSprite(sprite, pixelRatio)));
  const boxes = renderedSprites.map((sprite) => ({
    ...sprite,
    w: sprite.width,
    h: sprite.height,
    x: 0,
    y: 0,
  }));
  const sheetSize = potpack(boxes);

  const image = await sharp({
    create: { width: sheetSize.w, height: sheetSize.h, channels: CHANNEL_COUNT, background: 'transparent' },
  })
    .composite(
      boxes.map(({ pixels, width, height, x, y }) => ({
        input: pixels,
        raw: { width, height, channels: CHANNEL_COUNT },
        left: x,
        top: y,
      })),
    )
    .png()
    .toBuffer();
  const index = Object.fromEntries(
    boxes.map(({ id, x, y, width, height, isSdf }) => [id, { x, y, width, height, pixelRatio, sdf: isSdf }]),
  );
  const baseName = pixelRatio === 1 ? SPRITE_PATH : `${SPRITE_PATH}@2x`;
  return { [`${baseName}.png`]: image, [`${baseName}.json`]: Buffer.from(JSON.stringify(index)) };
}
