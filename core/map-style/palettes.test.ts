import { Color } from '@maplibre/maplibre-gl-style-spec';
import { MAP_PALETTES } from './palettes';

const MIN_TEXT_CONTRAST = 4.5;

function computeLuminance(color: string) {
  const [red, green, blue] = Color.parse(color).rgb.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(colors: string[]) {
  const luminances = colors.map((color) => computeLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

test('the night map has no bright area', () => {
  const { heightTints, landCover, water, ice, building, structure, sky } = MAP_PALETTES.night;
  const fills = [
    ...heightTints,
    ...Object.values({ ...landCover, ...sky }),
    water.fill,
    ice.fill,
    building.fill,
    structure,
  ];
  expect(fills.filter((color) => computeLuminance(color) > 0.07)).toEqual([]);
});

test.each(['day', 'night'] as const)('%s labels meet WCAG AA on their ground', (theme) => {
  const { label, poi, heightTints, water, ice, shield } = MAP_PALETTES[theme];
  const landTextColors = [
    label.town,
    label.land,
    label.contour,
    label.protectedArea,
    label.fRoad,
    ...Object.values(poi),
  ];
  const pairs = [
    ...landTextColors.flatMap((color) => heightTints.map((tint) => [color, tint])),
    [label.water, water.fill],
    [label.water, ice.fill],
    ...Object.values(shield).map(({ text, fill }) => [text, fill]),
  ];
  expect(pairs.filter((pair) => computeContrast(pair) < MIN_TEXT_CONTRAST)).toEqual([]);
});
