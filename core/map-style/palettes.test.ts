import { computeContrast, computeLuminance, MIN_TEXT_CONTRAST } from '@/test/support/color-contrast';
import { MAP_PALETTES } from './palettes';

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

test.each(['day', 'night'] as const)('the %s gravel dots are visible on every numbered road', (theme) => {
  const { trunk, primary, secondary, local, unpaved } = MAP_PALETTES[theme].road;
  const contrasts = [trunk, primary, secondary, local].map(({ fill }) => computeContrast([unpaved, fill]));
  expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(3);
});

test.each(['day', 'night'] as const)('%s labels meet WCAG AA on their background', (theme) => {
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
