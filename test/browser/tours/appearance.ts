import { Color } from '@maplibre/maplibre-gl-style-spec';
import type { Page } from '@playwright/test';
import { THEMES, type Theme } from '@/constants/theme';
import type { Language } from '@/core/settings/settings';
import { updateSettings } from './tour';

/** The app renders a new theme at low priority, so this waits until its background colour is in the page. */
export async function switchTheme(page: Page, nightMode: Theme['name']) {
  await updateSettings(page, { nightMode });
  const channels = Color.parse(THEMES[nightMode].colors.background)!.rgb.slice(0, 3);
  const cssColor = `rgb(${channels.map((channel) => Math.round(channel * 255)).join(', ')})`;
  await page.locator(`div[style*="background-color: ${cssColor}"]`).first().waitFor({ state: 'attached' });
}

/** The app renders a new language at low priority, so this waits until the text has changed. */
export async function switchLanguage(page: Page, language: Language) {
  const previous = await page.evaluate(() => ({
    language: window.preview.services.settings.getLanguage(),
    text: document.body.textContent,
  }));
  if (language === previous.language) return;
  await updateSettings(page, { language });
  await page.waitForFunction((text) => document.body.textContent !== text, previous.text);
}
