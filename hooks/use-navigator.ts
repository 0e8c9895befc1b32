// SKELETON
export function useIsNavigating(): boolean {
  return false;
}
