import { clamp } from 'es-toolkit/math';
import {
  LABEL_LINE_HEIGHT_EM,
  LABEL_MAX_WIDTH_EM,
  LABEL_TYPOGRAPHY,
} from '@/core/map-style/label-typography';
import type { LabelClass, LabelSide } from '@/core/map-style/tile-schema';
import type { LabelBox } from './assign-min-zooms';

export interface LabelText {
  name: string;
  labelClass: LabelClass;
  rank: number;
  /** Drawn on a line of its own, below the name. */
  elevationM: number | null;
}

export interface TextExtent {
  widthEm: number;
  heightEm: number;
}

/** The mean advance of Source Sans 3 in place names. */
const CHARACTER_WIDTH_EM = 0.48;

function selectByRank(values: number[], rank: number): number {
  return values[rank] ?? values.at(-1)!;
}

function getTextSizePt({ labelClass, rank }: LabelText, zoom: number): number {
  const { textSizesPt } = LABEL_TYPOGRAPHY[labelClass];
  const stopZooms = Object.keys(textSizesPt).map(Number);
  const upperZoom = stopZooms.slice(1).find((stopZoom) => stopZoom >= zoom) ?? stopZooms.at(-1)!;
  const lowerZoom = stopZooms[stopZooms.indexOf(upperZoom) - 1]!;
  const lowerSizePt = selectByRank(textSizesPt[lowerZoom]!, rank);
  const upperSizePt = selectByRank(textSizesPt[upperZoom]!, rank);
  return (
    lowerSizePt + (upperSizePt - lowerSizePt) * clamp((zoom - lowerZoom) / (upperZoom - lowerZoom), 0, 1)
  );
}

/** Renderers wrap at spaces and hyphens, into lines of about equal length. */
export function estimateTextExtent({ name, labelClass, rank, elevationM }: LabelText): TextExtent {
  const advanceEm = CHARACTER_WIDTH_EM + selectByRank(LABEL_TYPOGRAPHY[labelClass].letterSpacingsEm, rank);
  const wordLengths = name.split(/[ -]/).map((word) => word.length);
  const nameLineCount = clamp(
    Math.ceil((name.length * advanceEm) / LABEL_MAX_WIDTH_EM),
    1,
    wordLengths.length,
  );
  return {
    widthEm: Math.max(name.length / nameLineCount, ...wordLengths) * advanceEm,
    heightEm: (elevationM === null ? nameLineCount : nameLineCount + 1) * LABEL_LINE_HEIGHT_EM,
  };
}

/** The box around a label's icon and text, relative to its point. */
export function estimateLabelBox(text: LabelText & TextExtent, side: LabelSide, zoom: number): LabelBox {
  const { iconSizePt, offsetEm } = LABEL_TYPOGRAPHY[text.labelClass];
  // Renderers detect collisions with the text size of the next zoom.
  const textSizePt = getTextSizePt(text, zoom + 1);
  const { widthEm, heightEm } = text;
  const halfWidthPt = Math.max(widthEm * textSizePt, iconSizePt) / 2;
  const halfHeightPt = Math.max(heightEm * textSizePt, iconSizePt) / 2;
  const centeredBox = { left: -halfWidthPt, top: -halfHeightPt, right: halfWidthPt, bottom: halfHeightPt };
  const nearEdgePt = iconSizePt > 0 ? -iconSizePt / 2 : offsetEm * textSizePt;
  switch (side) {
    case 'center':
      return centeredBox;
    case 'east':
      return { ...centeredBox, left: nearEdgePt, right: (offsetEm + widthEm) * textSizePt };
    case 'west':
      return { ...centeredBox, right: -nearEdgePt, left: -(offsetEm + widthEm) * textSizePt };
    case 'south':
      return { ...centeredBox, top: nearEdgePt, bottom: (offsetEm + heightEm) * textSizePt };
    case 'north':
      return { ...centeredBox, bottom: -nearEdgePt, top: -(offsetEm + heightEm) * textSizePt };
  }
}
