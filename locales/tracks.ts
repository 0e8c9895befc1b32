import { defineStrings } from './define-strings';

// SKELETON
export const tracksStrings = defineStrings({ en: {}, is: {} });
