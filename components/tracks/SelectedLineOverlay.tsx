// SKELETON
export function SelectedLineOverlay(): null {
  return null;
}
