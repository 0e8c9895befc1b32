import { useStore } from 'zustand';
import type { Language, Settings } from '@/core/settings/settings';
import { useServices } from './use-services';

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useServices().settings.store, (settings) => settings[key]);
}

export function useLanguage(): Language {
  const { settings } = useServices();
  return useStore(settings.store, settings.getLanguage);
}
