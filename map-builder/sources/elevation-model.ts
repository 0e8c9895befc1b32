import { interpolateBilinear } from '@/core/elevation/interpolate-bilinear';
import type { Coordinate } from '@/core/geo/lat-lon';
import { DEM_BLOCK_SIZE, openDemRaster, type DemRaster } from './dem-raster';

export interface ElevationModel {
  /**
   * Interpolated heights above sea level; 0 at sea and outside the raster. Any order and count of points.
   * Each call reads the windows around its points once, so one large call is faster than many small ones.
   */
  sampleElevations(coordinates: Coordinate[]): Promise<number[]>;
}

const WINDOW_SIZE = DEM_BLOCK_SIZE / 8;

interface WindowSamples {
  column: number;
  row: number;
  /** `x` and `y` are in cells from the centre of the window's first cell. */
  samples: { index: number; x: number; y: number }[];
}

function groupByWindow(raster: DemRaster, coordinates: Coordinate[]): WindowSamples[] {
  const groups = new Map<string, WindowSamples>();
  coordinates.forEach((coordinate, index) => {
    const position = raster.getCellPosition(coordinate);
    const x = position[0] - 0.5;
    const y = position[1] - 0.5;
    const column = Math.floor(x / WINDOW_SIZE) * WINDOW_SIZE;
    const row = Math.floor(y / WINDOW_SIZE) * WINDOW_SIZE;
    const key = `${column}/${row}`;
    const group = groups.get(key) ?? { column, row, samples: [] };
    group.samples.push({ index, x: x - column, y: y - row });
    groups.set(key, group);
  });
  return [...groups.values()];
}

/** Keeps the windows of one raster block adjacent, so that they share its cache entry. */
function compareByBlock(first: WindowSamples, second: WindowSamples): number {
  const blockRowDelta = Math.floor(first.row / DEM_BLOCK_SIZE) - Math.floor(second.row / DEM_BLOCK_SIZE);
  return blockRowDelta || first.column - second.column;
}

export async function openElevationModel(sourcesDirectory: string): Promise<ElevationModel> {
  const raster = await openDemRaster(sourcesDirectory);
  return {
    async sampleElevations(coordinates) {
      const elevationsM = coordinates.map(() => 0);
      const width = WINDOW_SIZE + 1;
      for (const { column, row, samples } of groupByWindow(raster, coordinates).sort(compareByBlock)) {
        const heights = await raster.readWindow({ column, row, width, height: width }, 0);
        for (const { index, x, y } of samples) elevationsM[index] = interpolateBilinear(heights, width, x, y);
      }
      return elevationsM;
    },
  };
}
