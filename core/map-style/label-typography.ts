import type { LabelClass } from './tile-schema';

/** The style draws point labels with these values, and the map builder estimates their boxes from them. */
interface LabelTypography {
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

const AREA_TYPOGRAPHY: LabelTypography = {
  textSizesPt: { 4: [11, 10], 10: [17, 13.5, 12, 11], 15: [19, 16.5, 14.5, 12.5] },
  letterSpacingsEm: [0.14, 0.11, 0.06, 0.02],
  iconSizePt: 0,
  offsetEm: 1,
};

export const LABEL_TYPOGRAPHY: Record<LabelClass, LabelTypography> = {
  town: {
    textSizesPt: { 4: [13, 10.5, 10], 8: [17, 14.5, 13, 11.5], 13: [22, 19, 17, 14] },
    letterSpacingsEm: [0],
    iconSizePt: 8,
    offsetEm: 0.7,
  },
  farm: { textSizesPt: { 9: [10.5], 15: [12.5] }, letterSpacingsEm: [0], iconSizePt: 6, offsetEm: 0.45 },
  peak: {
    textSizesPt: { 6: [10.5], 12: [15, 14, 12.5, 11.5] },
    letterSpacingsEm: [0],
    iconSizePt: 10,
    offsetEm: 0.55,
  },
  poi: { textSizesPt: { 7: [11], 13: [13] }, letterSpacingsEm: [0], iconSizePt: 20, offsetEm: 1 },
  land: AREA_TYPOGRAPHY,
  water: AREA_TYPOGRAPHY,
  sea: AREA_TYPOGRAPHY,
  ice: AREA_TYPOGRAPHY,
};
