import type { TrailListItem } from '@/core/trails/trail';
import type { Strings } from '@/locales';
import type { Formatter } from '@/locales/formatter';

const TIME_STEP_MINUTES = 5;

export function listCourseLabels({ isLoop, isPartial }: TrailListItem, { trails }: Strings): string[] {
  const shapeLabel = isLoop ? trails.features.loop : trails.oneWay;
  return isPartial ? [trails.section, shapeLabel] : [shapeLabel];
}

/** `Landmannalaugar – Langidalur`, or the region where an end has no name. */
export function describeLocation({ startName, endName, region }: TrailListItem, { trails }: Strings): string {
  return startName && endName ? [...new Set([startName, endName])].join(' – ') : trails.regions[region];
}

/** Rounded up, because the estimate is not good to the minute. */
export function formatWalkingTime({ walkMinutes }: TrailListItem, { formatDuration }: Formatter): string {
  return formatDuration(Math.ceil(walkMinutes / TIME_STEP_MINUTES) * TIME_STEP_MINUTES * 60);
}
