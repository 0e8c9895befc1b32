// SKELETON
export function RouteConditions(_props: { route: import('@/core/routing/route').Route }): null {
  return null;
}
