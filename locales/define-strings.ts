import type { Language } from '@/core/settings/settings';

/** Makes the compiler require that the Icelandic strings have the keys and parameters of the English. */
export function defineStrings<Strings>(strings: {
  en: Strings;
  is: NoInfer<Strings>;
}): Record<Language, Strings> {
  return strings;
}

/** Icelandic uses the singular for counts that end in 1, except those that end in 11. */
export function isIcelandicSingular(count: number): boolean {
  return count % 10 === 1 && count % 100 !== 11;
}
