import type { Language } from '@/core/settings/settings';

/** A current iPhone and the first iPhone SE. */
export const DEVICES = [
  { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
] as const;

export interface Variant {
  device: (typeof DEVICES)[number];
  nightMode: 'day' | 'night';
  language: Language;
}

const [LARGE_DEVICE, SMALL_DEVICE] = DEVICES;

/**
 * All eight variants in Gray code order: each step changes one setting, and the theme, whose redraw costs the most,
 * changes once. The order starts and ends in English on the large device, which is what a tour needs.
 */
export function listVariants(currentMode: Variant['nightMode']): Variant[] {
  const firstHalf: Variant[] = [
    { nightMode: currentMode, device: LARGE_DEVICE, language: 'en' },
    { nightMode: currentMode, device: LARGE_DEVICE, language: 'is' },
    { nightMode: currentMode, device: SMALL_DEVICE, language: 'is' },
    { nightMode: currentMode, device: SMALL_DEVICE, language: 'en' },
  ];
  const nightMode = currentMode === 'day' ? 'night' : 'day';
  return [...firstHalf, ...firstHalf.map((variant): Variant => ({ ...variant, nightMode })).reverse()];
}
