import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';

type Output = string | number | ExpressionSpecification;

/** Tiles at an archive's highest zoom also hold the features of the zooms beyond it. */
export const HAS_REACHED_MIN_ZOOM: ExpressionSpecification = ['>=', ['zoom'], ['get', 'minZoom']];

/** `outputs` is keyed by integer zoom. A `base` above 1 moves the change towards the higher zoom. */
export function interpolateByZoom(outputs: Record<number, Output>, base = 1): ExpressionSpecification {
  const stops = Object.entries(outputs).flatMap(([zoom, output]) => [Number(zoom), output]);
  return ['interpolate', ['exponential', base], ['zoom'], ...stops] as ExpressionSpecification;
}

/** Selects from `outputs` by the string value of `property`. */
export function matchProperty(
  property: string,
  outputs: Record<string, Output>,
  fallback: Output,
): ExpressionSpecification {
  const [firstBranch, ...otherBranches] = Object.entries(outputs);
  return ['match', ['get', property], ...firstBranch!, ...otherBranches.flat(), fallback];
}

/** Selects `outputs[index]`, or the last output when `index` is larger. */
export function selectByIndex(index: ExpressionSpecification, outputs: Output[]): ExpressionSpecification {
  const stops = outputs.flatMap((output, outputIndex) => [outputIndex, output]).slice(1);
  return ['step', index, ...stops] as ExpressionSpecification;
}

export function hasValue(property: string, value: string | number | boolean): ExpressionSpecification {
  return ['==', ['get', property], value];
}

export function hasAnyValue(property: string, values: readonly string[]): ExpressionSpecification {
  return ['in', ['get', property], ['literal', values]];
}
