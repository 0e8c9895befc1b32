import { InMemoryKeyValueStore } from '@/test/fakes/in-memory-key-value-store';
import { createSettingsService } from './settings';

async function restoreSettings({ storedJson, languageCodes = ['en'] }) {
  const keyValueStore = new InMemoryKeyValueStore();
  if (storedJson) await keyValueStore.setItem('settings', storedJson);
  const settings = createSettingsService({
    keyValueStore,
    device: { getLanguageCodes: () => languageCodes },
  });
  await settings.restoreState();
  return { settings, keyValueStore };
}

test.each([
  [['de', 'is', 'en'], 'is'],
  [['pl'], 'en'],
])('device languages %j select %s', async (languageCodes, expected) => {
  const { settings } = await restoreSettings({ languageCodes });
  expect(settings.getLanguage()).toBe(expected);
});

test('keeps a change across a restart', async () => {
  const { settings, keyValueStore } = await restoreSettings({});
  await settings.updateSettings({ language: 'is' });

  const restarted = await restoreSettings({ storedJson: await keyValueStore.getItem('settings') });

  expect(restarted.settings.getLanguage()).toBe('is');
});

test('resets only the invalid setting', async () => {
  const { settings } = await restoreSettings({
    storedJson: '{"nightMode":"dusk","disclaimerAccepted":true}',
  });
  expect(settings.store.getState()).toMatchObject({ nightMode: 'auto', disclaimerAccepted: true });
});

test('uses the defaults when the entry is not JSON', async () => {
  const { settings } = await restoreSettings({ storedJson: '{"night' });
  expect(settings.store.getState().nightMode).toBe('auto');
});
