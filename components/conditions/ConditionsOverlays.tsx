// SKELETON
export function ConditionsOverlays(): null {
  return null;
}
