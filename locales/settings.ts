import { defineStrings } from './define-strings';

// SKELETON
export const settingsStrings = defineStrings({ en: {}, is: {} });
