import sharp from 'sharp';
import { TERRAIN_TILE_SIZE } from '@/core/map-style/tile-schema';

/** Terrarium stores `(heightM + 32768) * 256` as a 24-bit RGB value. */
const OFFSET_M = 32_768;
const UNITS_PER_METER = 256;
const CHANNEL_COUNT = 3;

/** In lossless mode both numbers only trade time for size: effort 4 saves 15 % and takes 2.4 times as long. */
const WEBP_OPTIONS = { lossless: true, effort: 1, quality: 1 };

export function encodeTerrariumTile(heightsM: Float32Array, heightStepM: number): Promise<Uint8Array> {
  const pixels = new Uint8Array(heightsM.length * CHANNEL_COUNT);
  for (let index = 0; index < heightsM.length; index++) {
    const value = (Math.round(heightsM[index]! / heightStepM) * heightStepM + OFFSET_M) * UNITS_PER_METER;
    pixels[CHANNEL_COUNT * index] = value >> 16;
    pixels[CHANNEL_COUNT * index + 1] = (value >> 8) & 0xff;
    pixels[CHANNEL_COUNT * index + 2] = value & 0xff;
  }
  return sharp(pixels, {
    raw: { width: TERRAIN_TILE_SIZE, height: TERRAIN_TILE_SIZE, channels: CHANNEL_COUNT },
  })
    .webp(WEBP_OPTIONS)
    .toBuffer();
}

export async function decodeTerrariumTile(data: Uint8Array): Promise<Float32Array> {
  const pixels = await sharp(data).removeAlpha().raw().toBuffer();
  return new Float32Array(pixels.length / CHANNEL_COUNT).map(
    (_, index) => pixels.readUIntBE(CHANNEL_COUNT * index, CHANNEL_COUNT) / UNITS_PER_METER - OFFSET_M,
  );
}
