import { join } from 'node:path';
import type { Theme } from '@/constants/theme';
import type { Language } from '@/core/settings/settings';

export interface Device {
  name: string;
  viewport: { width: number; height: number };
  insets: { top: number; bottom: number };
}

/** A current iPhone and the first iPhone SE. */
export const DEVICES: Device[] = [
  { name: '390', viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  { name: '320', viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
];

interface Variant {
  themeName: Theme['name'];
  language: Language;
}

/**
 * Gray code order: each step changes one setting, and the theme, whose redraw costs the most, changes once.
 * The order starts and ends in English, which is what a tour needs.
 */
export function listVariants(currentTheme: Theme['name']): Variant[] {
  const otherTheme = currentTheme === 'day' ? 'night' : 'day';
  return [
    { themeName: currentTheme, language: 'en' },
    { themeName: currentTheme, language: 'is' },
    { themeName: otherTheme, language: 'is' },
    { themeName: otherTheme, language: 'en' },
  ];
}

export function getScreenshotPath(stateDirectory: string, device: Device, { themeName, language }: Variant) {
  return join(stateDirectory, `${device.name}-${themeName}-${language}.png`);
}
