/** Keeps a name as long as Landmannalaugar on one line of a list row. */
export const MAX_NAME_FONT_SCALE = 1.7;
