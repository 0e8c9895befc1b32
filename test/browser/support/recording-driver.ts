import { expect } from '@playwright/test';
import type { AppDriver } from './app-driver';

export async function readDistanceKm({ page }: AppDriver) {
  return parseFloat(await page.getByRole('group', { name: /^Distance:/ }).innerText());
}

/** Waits for the share sheet, and parses its GPX file. */
export async function readSharedTrack(app: AppDriver) {
  await expect.poll(async () => (await app.getPhoneState()).sharedFile?.mimeType).toBe('application/gpx+xml');
  return app.page.evaluate(async () => {
    const { services, phone } = window.preview;
    const bytes = await services.fileSystem.readFile(phone.store.getState().sharedFile!.path);
    const xml = new DOMParser().parseFromString(new TextDecoder().decode(bytes), 'application/xml');
    return {
      name: xml.querySelector('trk > name')?.textContent,
      segmentCount: xml.querySelectorAll('trkseg').length,
      pointCount: xml.querySelectorAll('trkpt').length,
    };
  });
}
