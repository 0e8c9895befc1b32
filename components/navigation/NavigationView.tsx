// SKELETON
export function NavigationView(): null {
  return null;
}
