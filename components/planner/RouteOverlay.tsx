// SKELETON
export function RouteOverlay(): null {
  return null;
}
