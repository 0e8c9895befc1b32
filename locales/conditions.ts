import { defineStrings } from './define-strings';

// SKELETON
export const conditionsStrings = defineStrings({ en: {}, is: {} });
