// SKELETON
export function ResumeNavigationCard(): null {
  return null;
}
