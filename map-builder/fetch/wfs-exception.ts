/** The message of a WFS exception report, in version 1.0 or 2.0; null for any other text. */
export function parseWfsException(text: string): string | null {
  return /<(?:\w+:)?(?:ExceptionText|ServiceException)(?:\s[^>]*)?>([^<]+)/.exec(text)?.[1]?.trim() ?? null;
}
