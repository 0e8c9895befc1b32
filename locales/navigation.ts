import { defineStrings } from './define-strings';

// SKELETON
export const navigationStrings = defineStrings({ en: {}, is: {} });
