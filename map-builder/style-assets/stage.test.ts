import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { strFromU8, unzipSync, type Unzipped } from 'fflate';
import { MAP_FONTS, OVERLAY_SPRITES } from '@/core/map-style/style-assets';
import { BASE_FILES } from '@/core/packages/package-files';
import { buildTestStyle } from '@/test/support/map-style-fixtures';
import { createTemporaryDirectory } from '@/test/support/temporary-directory';
import { runStage } from './stage';

const LAYERS = [...buildTestStyle({ theme: 'day' }).layers, ...buildTestStyle({ theme: 'night' }).layers];

let archive: Buffer;
let files: Unzipped;

async function buildArchive() {
  const outputDirectory = createTemporaryDirectory();
  await runStage({ outputDirectory });
  return readFileSync(join(outputDirectory, BASE_FILES.styleAssets));
}

/** Every string that a constant, a stack of one font or a nested expression can evaluate to. */
function listOutputs(value: string | unknown[]): string[] {
  if (typeof value === 'string') return [value];
  if (value.length === 1) return value;
  const [operator, ...operands] = value;
  const oddOperands = operands.filter((_, index) => index % 2 === 1);
  switch (operator) {
    case 'literal':
      return operands.flatMap(listOutputs);
    case 'step':
      return oddOperands.flatMap(listOutputs);
    case 'case':
      return [...oddOperands, operands.at(-1)].flatMap(listOutputs);
    case 'match':
      return listOutputs(['case', ...operands.slice(1)]);
    default:
      throw new Error(`Cannot list the outputs of the operator ${operator}`);
  }
}

beforeAll(async () => {
  archive = await buildArchive();
  files = unzipSync(archive);
});

test('the style names only the shipped fonts', () => {
  const fontValues = [];
  // The replacer visits every nested property, including the fonts inside `format` expressions.
  JSON.stringify(LAYERS, (key, value) => {
    if (key === 'text-font') fontValues.push(value);
    return value;
  });
  expect(new Set(fontValues.flatMap(listOutputs))).toEqual(new Set(Object.values(MAP_FONTS)));
});

test.each(Object.values(MAP_FONTS))('%s has all 256 glyph ranges', (font) => {
  const paths = Array.from(
    { length: 256 },
    (_, index) => `glyphs/${font}/${index * 256}-${index * 256 + 255}.pbf`,
  );
  expect(paths.filter((path) => !files[path]?.length)).toEqual([]);
});

describe.each(['sprite.json', 'sprite@2x.json'])('%s', (fileName) => {
  test('has every sprite that the style names', () => {
    const index = JSON.parse(strFromU8(files[fileName]));
    const spriteIds = LAYERS.flatMap(({ layout, paint }) => [
      layout?.['icon-image'],
      paint?.['fill-pattern'],
      paint?.['line-pattern'],
    ])
      .filter(Boolean)
      .flatMap(listOutputs);
    expect(new Set(Object.keys(index))).toEqual(new Set([...spriteIds, ...Object.values(OVERLAY_SPRITES)]));
  });

  test('marks the overlay sprites as signed distance fields', () => {
    const index = JSON.parse(strFromU8(files[fileName]));
    expect(new Set(Object.keys(index).filter((id) => index[id].sdf))).toEqual(
      new Set(Object.values(OVERLAY_SPRITES)),
    );
  });
});

test('a second build gives the same bytes', async () => {
  expect((await buildArchive()).equals(archive)).toBe(true);
});
