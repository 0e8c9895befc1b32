import type { RoadLabel } from '@/core/routing/graph';
import type { RouteOptions, RouteWarning } from '@/core/routing/route';

function describeRoad({ name, roadNumber }: RoadLabel): string {
  if (roadNumber === null) return name ?? 'A road on the route';
  return name === null ? `Road ${roadNumber}` : `${name} (${roadNumber})`;
}

function formatKm(distanceM: number): string {
  return `${(distanceM / 1000).toFixed(1)} km`;
}

function describeOptionChanges({ vehicle, allowFRoads, allowTracks }: Partial<RouteOptions>): string {
  const changes = [
    vehicle && (vehicle === 'foot' ? 'go on foot' : `use a ${vehicle}`),
    allowFRoads && 'allow F-roads',
    allowTracks && 'allow tracks',
  ];
  return changes.filter(Boolean).join(' and ');
}

export function describeRequiredOptions(options: Partial<RouteOptions> | null): string {
  return options
    ? `To get there, ${describeOptionChanges(options)}.`
    : 'No usable way leads there. Driving off-road is illegal in Iceland.';
}

function describeGap(waypointIndex: number, waypointCount: number, distanceM: number): string {
  const distance = formatKm(distanceM);
  if (waypointIndex === 0) return `The route begins ${distance} from the start.`;
  return waypointIndex === waypointCount - 1
    ? `The route ends ${distance} short of the destination.`
    : `The route stops ${distance} short of via point ${waypointIndex}.`;
}

export function describeRouteWarning(warning: RouteWarning, waypointCount: number): string {
  switch (warning.type) {
    case 'carExcludesFRoads':
      return 'A car never uses F-roads. Choose a 4x4 to drive them.';
    case 'noRoadData':
      return 'Road status is unknown: there is no road data.';
    case 'closedSection':
      return 'The route includes a closed or impassable section.';
    case 'snowCoveredSection':
      return 'The route uses a section that is reported impassable, and assumes that it is covered by snow.';
    case 'mountainVehiclesOnly':
      return 'The route includes a section that only mountain vehicles can pass.';
    case 'fordsUnavoidable':
      return 'Fords cannot be avoided: every way there has one.';
    case 'glacier':
      return 'The route crosses a glacier. Beware of crevasses.';
    case 'ferry':
      return `The route takes a ferry${warning.name === null ? '' : `: ${warning.name}`}.`;
    case 'seasonalRoad':
      return `${describeRoad(warning)}: mountain road, seasonal.`;
    case 'unreadableRestriction':
      return `${describeRoad(warning)} has a conditional restriction that could not be read.`;
    case 'shorterWalk':
      return `The walk is only ${formatKm(warning.distanceM)} long if you ${describeOptionChanges(warning.requiredOptions)}.`;
    case 'waypointNotReached': {
      const gap = describeGap(warning.waypointIndex, waypointCount, warning.distanceM);
      return `${gap} ${describeRequiredOptions(warning.requiredOptions)}`;
    }
  }
}
