import type { LayerProps } from '@maplibre/maplibre-react-native';
import type { OverlayLayer } from '@/core/map/map-view';

/** iOS converts `*` to a binary NSExpression function, and drops every factor after the second. */
function nestProducts(value: unknown): unknown {
  if (!Array.isArray(value) || value[0] === 'literal') return value;
  const [operator, firstOperand, ...otherOperands] = value;
  const expression =
    operator === '*' && otherOperands.length > 1 ? ['*', firstOperand, ['*', ...otherOperands]] : value;
  return expression.map(nestProducts);
}

function convertValue(propertyName: string, value: unknown): unknown {
  // Android reads a constant `icon-padding` as an array, and crashes on a number.
  return propertyName === 'icon-padding' && typeof value === 'number' ? [value] : nestProducts(value);
}

function convertProperties(properties: object = {}): object {
  return Object.fromEntries(
    Object.entries(properties).map(([name, value]) => [name, convertValue(name, value)]),
  );
}

/** Rewrites the valid style values that `<Layer>` mishandles. A style's own layers bypass that conversion. */
export function toNativeLayer(layer: OverlayLayer): LayerProps {
  // The library's layer types come from an older release of the style specification.
  return {
    ...layer,
    layout: convertProperties(layer.layout),
    paint: convertProperties(layer.paint),
  } as LayerProps;
}
