import { Color } from '@maplibre/maplibre-gl-style-spec';
import type { Page } from '@playwright/test';
import { THEMES, type Theme } from '@/constants/theme';
import type { Language } from '@/core/settings/settings';
import { emergencyStrings } from '@/locales/emergency';
import { updateSettings } from './tour';

/** The app renders a new theme at low priority, so this waits until its background colour is in the page. */
export async function switchTheme(page: Page, nightMode: Theme['name']) {
  await updateSettings(page, { nightMode });
  const channels = Color.parse(THEMES[nightMode].colors.background)!.rgb.slice(0, 3);
  const cssColor = `rgb(${channels.map((channel) => Math.round(channel * 255)).join(', ')})`;
  await page.locator(`div[style*="background-color: ${cssColor}"]`).first().waitFor({ state: 'attached' });
}

/** The app renders a new language at low priority, so this waits for a 112 button, which is always mounted. */
export async function switchLanguage(page: Page, language: Language) {
  await updateSettings(page, { language });
  const { title, call } = emergencyStrings[language];
  await page.getByLabel(`${title} 112`).or(page.getByLabel(call)).first().waitFor({ state: 'attached' });
}
