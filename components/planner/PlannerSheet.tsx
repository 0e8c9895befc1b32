// SKELETON
export function PlannerSheet(): null {
  return null;
}
