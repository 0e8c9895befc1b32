/** MapLibre's symbol shader expects a field that spans 8 pt, with the edge of the shape at three quarters. */
const RADIUS_PT = 8;
const EDGE_VALUE = 0.75;

/** Converts an antialiased alpha mask. A search of each pixel's neighbourhood is fast enough for small icons. */
export function computeSignedDistanceField(
  alphas: Uint8Array,
  width: number,
  pixelRatio: number,
): Uint8ClampedArray {
  const height = alphas.length / width;
  const radius = RADIUS_PT * pixelRatio;

  function measureEdgeDistance(x: number, y: number, isInside: boolean): number {
    let distance = radius;
    for (let row = Math.max(0, y - radius); row < Math.min(height, y + radius); row++) {
      for (let column = Math.max(0, x - radius); column < Math.min(width, x + radius); column++) {
        const coverage = alphas[row * width + column]! / 255;
        const oppositeCoverage = isInside ? 1 - coverage : coverage;
        if (oppositeCoverage > 0)
          distance = Math.min(
            distance,
            Math.sqrt((column - x) ** 2 + (row - y) ** 2) + 0.5 - oppositeCoverage,
          );
      }
    }
    return distance;
  }

  return Uint8ClampedArray.from(alphas, (alpha, index) => {
    const isInside = alpha > 127;
    const distance = measureEdgeDistance(index % width, Math.floor(index / width), isInside);
    return 255 * (EDGE_VALUE + (isInside ? distance : -distance) / radius);
  });
}
