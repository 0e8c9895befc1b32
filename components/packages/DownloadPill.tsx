// SKELETON
export function DownloadPill(): null {
  return null;
}
