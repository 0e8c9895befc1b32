import type { Language } from '@/core/settings/settings';

/** A provider's own words in both languages. */
export type LocalizedText = Record<Language, string>;

/** Each language falls back to the other, because the providers often leave the English text out. */
export function createLocalizedText(icelandic: string, english: string): LocalizedText {
  return { is: icelandic || english, en: english || icelandic };
}
