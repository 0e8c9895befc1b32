const DAY_COLORS = {
  skyTop: '#CFE7E8',
  skyBottom: '#FBF0D9',
  sun: '#FFFBEE',
  snow: '#FFFFFF',
  glacier: '#DCECEE',
  farMountain: '#8FB4BA',
  farMountainShade: '#779FA8',
  rhyolite: '#E2AE6F',
  rhyoliteShade: '#BF8355',
  cone: '#7FA35C',
  coneShade: '#5B8450',
  sand: '#3F5559',
  river: '#BFE3E6',
  moss: '#4E8455',
  foreground: '#0A5560',
  stone: '#BFBBAC',
  stoneShade: '#45585B',
};

type LandscapeColors = typeof DAY_COLORS;

export const LANDSCAPE_COLORS: Record<'day' | 'night', LandscapeColors> = {
  day: DAY_COLORS,
  night: {
    skyTop: '#09161D',
    skyBottom: '#17434A',
    sun: '#B9CFD0',
    snow: '#7F9FA6',
    glacier: '#416772',
    farMountain: '#27495A',
    farMountainShade: '#1E3B4A',
    rhyolite: '#4A4C4C',
    rhyoliteShade: '#33393D',
    cone: '#28493F',
    coneShade: '#1C3733',
    sand: '#121F25',
    river: '#3A8585',
    moss: '#183833',
    foreground: '#0B2A30',
    stone: '#89A9AB',
    stoneShade: '#2B454B',
  },
};

export const AURORA_COLOR = '#4FD1A5';

export const LANDSCAPE_SIZE = { width: 390, height: 230 } as const;

/** From back to front: an ice cap, a table mountain, rhyolite hills, a mossy cone, sand with a braided river, and moss. */
export const LANDSCAPE_SHAPES: { color: keyof LandscapeColors; path: string }[] = [
  { color: 'glacier', path: 'M190 124C232 98 276 84 326 83C350 82 372 85 390 90V150H190Z' },
  { color: 'farMountain', path: 'M80 150 136 104 145 78 168 74 179 63 190 73 214 77 223 103 288 150Z' },
  { color: 'farMountainShade', path: 'M179 63 190 73 214 77 223 103 288 150H211L197 106 192 84Z' },
  {
    color: 'snow',
    path: 'M145 78 168 74 179 63 190 73 214 77 217 86 209 83 204 93 197 83 188 88 181 82 172 94 166 84 157 90 152 84 142 87Z',
  },
  { color: 'rhyolite', path: 'M0 98 20 84Q25 81 30 85L52 102 78 91Q83 89 88 93L124 120 142 116 196 148H0Z' },
  {
    color: 'rhyoliteShade',
    path: 'M25 83Q28 83 30 85L52 102 84 148H44L37 122 24 104ZM83 90Q86 91 88 93L124 120 148 148H108L99 124 84 108ZM142 116 196 148H166L150 132Z',
  },
  { color: 'snow', path: 'M14 99 18 96 17 108 9 118 13 107ZM70 103 76 99 75 110 70 117Z' },
  {
    color: 'cone',
    path: 'M196 150C218 138 232 120 243 108Q247 104 251 108C266 124 286 138 310 142 338 128 362 116 390 112V152Z',
  },
  {
    color: 'coneShade',
    path: 'M247 106Q249 106 251 108C266 124 286 138 310 142L334 152H262C256 136 250 122 247 106Z',
  },
  { color: 'sand', path: 'M0 144C70 139 150 142 220 145S340 146 390 143V230H0Z' },
  {
    color: 'river',
    path: 'M204 144C184 147 150 147 146 151S176 157 168 162 96 164 70 171 30 184 0 186V172C30 172 48 165 76 162S152 160 152 158 128 155 136 150 180 145 196 144Z',
  },
  {
    color: 'river',
    path: 'M140 151C112 151 84 152 62 156S20 161 0 161V165C26 165 44 160 66 158S112 153 140 153Z',
  },
  { color: 'moss', path: 'M0 204C50 196 92 180 146 175S232 160 282 158 360 160 390 156V230H0Z' },
  { color: 'foreground', path: 'M60 230C130 214 190 204 236 190S330 174 390 184V230Z' },
];

/** A line of cairns that recedes along the route. `x` and `y` are the middle of each base. */
export const LANDSCAPE_CAIRNS = [
  { x: 128, y: 181, size: 15 },
  { x: 190, y: 184, size: 32 },
  { x: 312, y: 188, size: 138 },
];

/** Fills the gaps between the stones of the cairn mark, in the mark's view box. */
export const CAIRN_INTERIOR_PATH = 'M51 10 62 32 68 50 76 68 82 92H18L25 68 32 50 40 30Z';

/** Drawn in a 390 × 300 view box that stretches over the sky. */
export const AURORA_PATHS = [
  'M0 232C90 220 190 140 262 124S350 96 390 58V0C350 30 310 36 258 48S90 150 0 180Z',
  'M0 196C70 170 130 196 210 176S330 168 390 136V84C330 112 280 104 210 122S70 120 0 146Z',
];

/** Positions as percentages of the sky. */
export const STAR_POSITIONS = [
  [48, 6],
  [58, 17],
  [67, 5],
  [74, 27],
  [83, 11],
  [93, 22],
  [96, 4],
  [70, 41],
  [90, 40],
] as const;
