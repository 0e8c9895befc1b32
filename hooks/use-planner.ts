// SKELETON
export function useIsPlannerOpen(): boolean {
  return false;
}
