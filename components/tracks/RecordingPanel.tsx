// SKELETON
export function RecordingPanel(_props: { isCompact?: boolean }): null {
  return null;
}
