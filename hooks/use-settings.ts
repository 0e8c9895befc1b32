import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { Language, Settings } from '@/core/settings/settings';
import { useServices } from './use-services';

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useServices().settings.store, (settings) => settings[key]);
}

export function useLanguageSetting(): Language {
  const { settings } = useServices();
  return useStore(settings.store, settings.getLanguage);
}

export const LanguageContext = createContext<Language>('en');

/** The language that the screens are shown in. It follows the setting by one render. */
export function useLanguage(): Language {
  return use(LanguageContext);
}
