/** `values` holds rows of `width` values. `x` and `y` must be less than the last column and row index. */
export function interpolateBilinear(values: ArrayLike<number>, width: number, x: number, y: number): number {
  const column = Math.floor(x);
  const row = Math.floor(y);
  const index = row * width + column;
  const top = values[index]! + (values[index + 1]! - values[index]!) * (x - column);
  const bottom =
    values[index + width]! + (values[index + width + 1]! - values[index + width]!) * (x - column);
  return top + (bottom - top) * (y - row);
}
