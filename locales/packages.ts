import { defineStrings } from './define-strings';

// SKELETON
export const packagesStrings = defineStrings({ en: {}, is: {} });
