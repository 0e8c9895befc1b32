import { computeLuminance } from '@/test/support/color-contrast';
import { THEMES } from './theme';

const MAX_NIGHT_CONTROL_LUMINANCE = 0.12;

test.each(['tintSolid', 'dangerSolid'] as const)('%s is dark at night', (colorName) => {
  expect(computeLuminance(THEMES.night.colors[colorName])).toBeLessThan(MAX_NIGHT_CONTROL_LUMINANCE);
});
