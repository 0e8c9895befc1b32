import { defineStrings } from './define-strings';

// SKELETON
export const plannerStrings = defineStrings({ en: {}, is: {} });
