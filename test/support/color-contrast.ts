import { Color } from '@maplibre/maplibre-gl-style-spec';

export const MIN_TEXT_CONTRAST = 4.5;

export function computeLuminance(color: string) {
  const [red, green, blue] = Color.parse(color)!.rgb.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

export function computeContrast(colors: string[]) {
  const luminances = colors.map((color) => computeLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}
