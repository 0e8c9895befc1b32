import { defineStrings } from './define-strings';

// SKELETON
export const searchStrings = defineStrings({ en: {}, is: {} });
