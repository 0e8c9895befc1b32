import { STRINGS, type Strings } from '@/locales';
import { createFormatter, type Formatter } from '@/locales/formatter';
import { useLanguage } from './use-settings';

const FORMATTERS = { en: createFormatter('en'), is: createFormatter('is') };

export function useStrings(): Strings {
  return STRINGS[useLanguage()];
}

export function useFormatter(): Formatter {
  return FORMATTERS[useLanguage()];
}
