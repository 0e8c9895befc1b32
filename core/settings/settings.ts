import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { Adapters, ReadonlyStore } from '@/core/adapters';
import { POI_TYPES } from '@/core/places/place';
import { createStoredValue } from '@/core/storage/stored-value';

/** Every setting with its default. An invalid stored value resets that setting alone. */
const settingsSchema = z.object({
  /** Null follows the device's language. */
  language: z.enum(['is', 'en']).nullable().catch(null),
  nightMode: z.enum(['day', 'night', 'auto']).catch('auto'),
  disclaimerAccepted: z.boolean().catch(false),
  /** Stays true when the map is deleted, so that tracks and conditions remain reachable. */
  hasInstalledMap: z.boolean().catch(false),
  showContours: z.boolean().catch(true),
  hiddenPoiTypes: z.array(z.enum(POI_TYPES)).catch([]),
  showRoadConditions: z.boolean().catch(false),
  showWebcams: z.boolean().catch(false),
  showTerrain3d: z.boolean().catch(false),
});

export type Settings = z.infer<typeof settingsSchema>;
export type Language = NonNullable<Settings['language']>;
export type NightMode = Settings['nightMode'];

export interface SettingsService {
  store: ReadonlyStore<Settings>;
  restoreState(): Promise<void>;
  updateSettings(changes: Partial<Settings>): Promise<void>;
  getLanguage(): Language;
}

export function createSettingsService({
  keyValueStore,
  device,
}: Pick<Adapters, 'keyValueStore' | 'device'>): SettingsService {
  const storedSettings = createStoredValue(keyValueStore, 'settings', settingsSchema);
  const store = createStore<Settings>(() => settingsSchema.parse({}));
  const deviceLanguage = device.getLanguageCodes().find((code) => code === 'is' || code === 'en') ?? 'en';

  return {
    store,
    async restoreState() {
      const settings = await storedSettings.read();
      if (settings) store.setState(settings);
    },
    async updateSettings(changes) {
      store.setState(changes);
      await storedSettings.write(store.getState());
    },
    getLanguage: () => store.getState().language ?? deviceLanguage,
  };
}
