/** The stones of the cairn mark from top to bottom, as SVG paths in a 100 × 100 view box. */
export const CAIRN_STONE_PATHS = [
  'M46 19 47.5 8.5 52.5 6 56 12 55.5 18.5Z',
  'M38.5 33 41 27.5 59 26 63 29.5 62 34.5 48 35Z',
  'M31.5 50 34.5 41.5 44 42.5 45.5 51 37 52Z',
  'M53 50.5 51.5 42.5 66 42 69.5 47 68 51.5Z',
  'M24.5 68.5 27.5 60 38 59.5 55 58.5 57.5 69.5 40 70.5Z',
  'M65 69 62.5 59 73 59.5 77 65.5 75.5 70Z',
  'M17 91 18.5 81 23.5 76.5 37.5 78 39 92 25 93Z',
  'M46.5 92.5 45 78.5 62 77 79 78 84 86 83 92 64 93.5Z',
];

/** Each stone is stroked with round joins in its fill colour, which rounds its corners. */
export const CAIRN_STROKE_WIDTH = 5;

export const BRAND_COLORS = {
  background: '#0A6570',
  stone: '#F6F3EA',
  nightBackground: '#121516',
  nightStone: '#58B5BD',
} as const;
