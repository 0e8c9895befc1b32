const LIGHT_COLORS = {
  background: '#F4F6F6',
  surface: '#FFFFFF',
  /** Fields, tracks of controls and pressed rows. */
  fill: '#E8EDEE',
  border: '#D6DDDF',
  text: '#11181C',
  textMuted: '#536066',
  tint: '#0A6570',
  tintFill: '#DDEFF0',
  /** Behind `onTint`. At night it is deeper than `tint`, so that a filled control does not dazzle. */
  tintSolid: '#0A6570',
  onTint: '#FFFFFF',
  success: '#1C7439',
  successFill: '#E1F3E6',
  warning: '#855200',
  warningFill: '#FCF0D4',
  danger: '#BE2222',
  dangerFill: '#FCE8E6',
  dangerSolid: '#BE2222',
  onDanger: '#FFFFFF',
  onTile: '#FFFFFF',
  switchThumb: '#FFFFFF',
  switchTrack: '#859196',
  /** Behind `onTint`, in a toast. */
  toast: '#263135',
  backdrop: 'rgba(9, 14, 16, 0.5)',
  /** Behind small text that lies directly on the map. */
  mapLabelFill: 'rgba(255, 255, 255, 0.75)',
};

export type ThemeColors = typeof LIGHT_COLORS;
export type ColorName = keyof ThemeColors;

const DARK_COLORS: ThemeColors = {
  background: '#121516',
  surface: '#1C2123',
  fill: '#293033',
  border: '#353E42',
  text: '#DDE3E4',
  textMuted: '#9BA7AC',
  tint: '#58B5BD',
  tintFill: '#16353A',
  tintSolid: '#14626B',
  onTint: '#DFEEEF',
  success: '#62BD80',
  successFill: '#173021',
  warning: '#DFB055',
  warningFill: '#362B12',
  danger: '#F0817A',
  dangerFill: '#3D1B1A',
  dangerSolid: '#962B27',
  onDanger: '#F7E4E2',
  onTile: '#E6EBEC',
  switchThumb: '#DDE3E4',
  switchTrack: '#657278',
  toast: '#424E53',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  mapLabelFill: 'rgba(18, 21, 22, 0.75)',
};

/** Backgrounds of icon tiles. Red is absent because it means danger only. */
const TILE_COLORS = {
  teal: '#0E7C87',
  blue: '#2B6CB8',
  indigo: '#5457B5',
  purple: '#8450A8',
  green: '#2F7F49',
  orange: '#B9610F',
  brown: '#85603F',
  grey: '#64727A',
};

export type TileColorName = keyof typeof TILE_COLORS;

export interface Theme {
  name: 'day' | 'night';
  colors: ThemeColors;
  tileColors: typeof TILE_COLORS;
}

export const THEMES: Record<Theme['name'], Theme> = {
  day: { name: 'day', colors: LIGHT_COLORS, tileColors: TILE_COLORS },
  night: { name: 'night', colors: DARK_COLORS, tileColors: TILE_COLORS },
};

/** True black, which draws no power on an OLED screen. */
export const LOW_POWER_THEME: Theme = {
  ...THEMES.night,
  colors: { ...DARK_COLORS, background: '#000000', surface: '#000000' },
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { sm: 8, md: 12, lg: 20, pill: 999 } as const;
export const MIN_TARGET_SIZE = 48;
export const MAP_CONTROL = { inset: 12, gap: 10 } as const;
export const FLOATING_SHADOW = { boxShadow: '0 2px 8px rgba(0, 0, 0, 0.18)' } as const;

/** Source Sans 3. Its figures are tabular by default. */
export const FONTS = {
  regular: 'SourceSans3-Regular',
  semiBold: 'SourceSans3-SemiBold',
  bold: 'SourceSans3-Bold',
} as const;

export const TYPOGRAPHY = {
  display: { fontFamily: FONTS.bold, fontSize: 40, lineHeight: 48 },
  title: { fontFamily: FONTS.bold, fontSize: 32, lineHeight: 40 },
  figure: { fontFamily: FONTS.bold, fontSize: 24, lineHeight: 30 },
  subtitle: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 26 },
  body: { fontFamily: FONTS.regular, fontSize: 17, lineHeight: 23 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 17, lineHeight: 23 },
  detail: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 20 },
  detailStrong: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 17 },
  captionStrong: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 17 },
  heading: {
    fontFamily: FONTS.semiBold,
    fontSize: 13,
    lineHeight: 17,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} as const;

export type TextVariant = keyof typeof TYPOGRAPHY;
