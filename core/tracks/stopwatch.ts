/** `4:07`, `1:04:07` or `96:00:00`; the same in both languages. */
export function formatStopwatch(durationS: number): string {
  const hours = Math.floor(durationS / 3600);
  const minutes = String(Math.floor(durationS / 60) % 60);
  const seconds = String(Math.floor(durationS) % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}
