// SKELETON
export function SelectedLineCard(): null {
  return null;
}
