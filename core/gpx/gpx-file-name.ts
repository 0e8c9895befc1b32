/** At up to 4 bytes each, this many characters stay within the 255 bytes that a file name can have. */
const MAX_CHARACTER_COUNT = 60;
const FALLBACK_NAME = 'Varða';
/** Control characters, unpaired surrogates, and the characters that paths and file URIs reserve. */
const RESERVED_CHARACTERS = /[\p{Cc}\p{Cs}\\/:*?"<>|#%[\]{}^`]/gu;

/** A file name that is valid on every system and keeps as much of `name` as possible. */
export function createGpxFileName(name: string): string {
  const cleanName = name.normalize().replace(RESERVED_CHARACTERS, ' ').replace(/\s+/g, ' ');
  const shortName = [...cleanName].slice(0, MAX_CHARACTER_COUNT).join('');
  return `${shortName.replace(/^[. ]+|[. ]+$/g, '') || FALLBACK_NAME}.gpx`;
}
