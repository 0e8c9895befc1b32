import type { TrailListItem } from '@/core/trails/trail';
import type { Strings } from '@/locales';
import { preventLineBreaks } from '@/locales/formatter';

export function listCourseLabels({ isLoop, isPartial }: TrailListItem, { trails }: Strings): string[] {
  const shapeLabel = isLoop ? trails.features.loop : trails.oneWay;
  return isPartial ? [trails.section, shapeLabel] : [shapeLabel];
}

/** `Landmannalaugar – Þórsmörk`, or the region where an end has no name. */
export function describeLocation({ startName, endName, region }: TrailListItem, { trails }: Strings): string {
  return startName && endName ? [...new Set([startName, endName])].join(' – ') : trails.regions[region];
}

/** A line can break between two labels, but not inside one. */
export function joinLabels(labels: string[]): string {
  return labels.map(preventLineBreaks).join('\u00A0· ');
}
