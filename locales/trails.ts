import { defineStrings } from './define-strings';

// SKELETON
export const trailsStrings = defineStrings({ en: {}, is: {} });
