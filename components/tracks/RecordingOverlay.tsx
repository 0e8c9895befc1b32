// SKELETON
export function RecordingOverlay(): null {
  return null;
}
