// SKELETON
export function LayersSheet(): null {
  return null;
}
