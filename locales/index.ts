import type { Language } from '@/core/settings/settings';
import { commonStrings } from './common';
import { conditionsStrings } from './conditions';
import { emergencyStrings } from './emergency';
import { layersStrings } from './layers';
import { mapStrings } from './map';
import { navigationStrings } from './navigation';
import { packagesStrings } from './packages';
import { plannerStrings } from './planner';
import { searchStrings } from './search';
import { settingsStrings } from './settings';
import { tracksStrings } from './tracks';
import { trailsStrings } from './trails';

const NAMESPACES = {
  common: commonStrings,
  conditions: conditionsStrings,
  emergency: emergencyStrings,
  layers: layersStrings,
  map: mapStrings,
  navigation: navigationStrings,
  packages: packagesStrings,
  planner: plannerStrings,
  search: searchStrings,
  settings: settingsStrings,
  tracks: tracksStrings,
  trails: trailsStrings,
};

export type Strings = { [Name in keyof typeof NAMESPACES]: (typeof NAMESPACES)[Name][Language] };

function selectLanguage(language: Language): Strings {
  const entries = Object.entries(NAMESPACES).map(([name, strings]) => [name, strings[language]]);
  return Object.fromEntries(entries) as Strings;
}

export const STRINGS: Record<Language, Strings> = { en: selectLanguage('en'), is: selectLanguage('is') };
