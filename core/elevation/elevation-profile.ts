/** Heights above sea level at equal intervals along a line; the first and last are at its ends. */
export interface ElevationProfile {
  distanceM: number;
  elevationsM: number[];
  ascentM: number;
  descentM: number;
}
