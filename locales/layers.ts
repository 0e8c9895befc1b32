import { defineStrings } from './define-strings';

// SKELETON
export const layersStrings = defineStrings({ en: {}, is: {} });
