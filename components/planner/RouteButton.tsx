// SKELETON
export function RouteButton(): null {
  return null;
}
