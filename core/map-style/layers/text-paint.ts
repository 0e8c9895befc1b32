import type { ExpressionSpecification, SymbolLayerSpecification } from '@maplibre/maplibre-gl-style-spec';

export function createTextPaint(
  color: string | ExpressionSpecification,
  haloColor: string | ExpressionSpecification,
): SymbolLayerSpecification['paint'] {
  return { 'text-color': color, 'text-halo-color': haloColor, 'text-halo-width': 1.6, 'text-halo-blur': 0.3 };
}
