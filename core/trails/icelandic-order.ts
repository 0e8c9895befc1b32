import { foldName } from '@/core/places/fold-name';

const ALPHABET = ' 0123456789aábcdðeéfghiíjklmnoópqrstuúvwxyýzþæö';

/** A string whose code-unit order is the Icelandic alphabetical order of `name`, whatever locales the phone has. */
export function createIcelandicSortKey(name: string): string {
  const letters = name
    .toLowerCase()
    .normalize()
    .replace(/[^ 0-9a-záðéíóúýþæö]/g, foldName);
  return String.fromCharCode(...Array.from(letters, (letter) => ALPHABET.indexOf(letter)));
}
