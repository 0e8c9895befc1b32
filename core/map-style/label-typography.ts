import type { LabelClass } from './tile-schema';

/** The style draws point labels with these values, and the map builder estimates their boxes from them. */
export interface LabelTypography {
  /** By zoom, then by rank. Sizes are interpolated between zooms, and the last size serves the higher ranks. */
  textSizesPt: Record<number, number[]>;
  /** By rank. */
  letterSpacingsEm: number[];
  /** 0 when the class has no icon. */
  iconSizePt: number;
  /** From the point to the text, when the text is on one side of the point. */
  offsetEm: number;
}

export const LABEL_MAX_WIDTH_EM = 8;
export const LABEL_LINE_HEIGHT_EM = 1.05;

const WATER_TYPOGRAPHY: LabelTypography = {
  textSizesPt: { 4: [11, 10], 10: [18, 15, 13, 11.5], 15: [20, 17, 15, 13] },
  letterSpacingsEm: [0.12, 0.08, 0.05, 0.02],
  iconSizePt: 0,
  offsetEm: 1,
};

export const LABEL_TYPOGRAPHY: Record<LabelClass, LabelTypography> = {
  town: {
    textSizesPt: { 4: [13, 10.5, 10], 8: [17, 14.5, 13, 11.5], 13: [22, 19, 17, 14] },
    letterSpacingsEm: [0],
    iconSizePt: 8,
    offsetEm: 0.6,
  },
  farm: { textSizesPt: { 9: [10.5], 15: [12.5] }, letterSpacingsEm: [0], iconSizePt: 6, offsetEm: 0.45 },
  peak: {
    textSizesPt: { 6: [10.5], 12: [15, 14, 12.5, 11.5] },
    letterSpacingsEm: [0],
    iconSizePt: 10,
    offsetEm: 0.55,
  },
  poi: { textSizesPt: { 7: [11], 13: [13] }, letterSpacingsEm: [0], iconSizePt: 20, offsetEm: 1 },
  land: {
    textSizesPt: { 6: [10.5], 11: [15, 13.5, 12, 11], 15: [18, 16, 14.5, 12.5] },
    letterSpacingsEm: [0.16, 0.13, 0.07, 0.02],
    iconSizePt: 0,
    offsetEm: 1,
  },
  water: WATER_TYPOGRAPHY,
  sea: WATER_TYPOGRAPHY,
  ice: WATER_TYPOGRAPHY,
};
