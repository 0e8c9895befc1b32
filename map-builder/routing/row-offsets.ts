/** Where each row starts when `rows` are concatenated, followed by the total length. */
export function computeRowOffsets(rows: { length: number }[]): Int32Array {
  const offsets = new Int32Array(rows.length + 1);
  rows.forEach((row, index) => {
    offsets[index + 1] = offsets[index]! + row.length;
  });
  return offsets;
}
