import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { zipSync } from 'fflate';
import { BASE_FILES } from '@/core/packages/package-files';
import type { StageContext, StageStatistics } from '@/map-builder/pipeline/stage';
import { renderGlyphFiles } from './glyphs';
import { renderSpriteFiles } from './sprite-sheet';
import { listSprites } from './sprites';

/** ZIP stores local time, so a fixed local date gives the same bytes in every time zone. */
const ENTRY_DATE = new Date(2000, 0, 1);

export async function runStage({
  outputDirectory,
}: Pick<StageContext, 'outputDirectory'>): Promise<StageStatistics> {
  const sprites = listSprites();
  const files = {
    ...(await renderGlyphFiles()),
    ...(await renderSpriteFiles(sprites, 1)),
    ...(await renderSpriteFiles(sprites, 2)),
  };
  await writeFile(join(outputDirectory, BASE_FILES.styleAssets), zipSync(files, { mtime: ENTRY_DATE }));
  return {};
}
