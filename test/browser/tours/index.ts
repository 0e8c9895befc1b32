import { ROADS_TOUR, WEATHER_TOUR } from './conditions';
import { EMERGENCY_TOUR } from './emergency';
import { FIRST_LAUNCH_TOUR } from './first-launch';
import { MAP_TOUR } from './map';
import { NAVIGATION_TOUR } from './navigation';
import { PLANNER_TOUR } from './planner';
import { SEARCH_TOUR } from './search';
import { SETTINGS_TOUR } from './settings';
import type { Tour } from './tour';
import { TRACKS_TOUR } from './tracks';
import { TRAILS_TOUR } from './trails';

/** The screens and states that the screenshots and the accessibility check cover. The tours are independent. */
export const TOURS: Record<string, Tour> = {
  'first-launch': FIRST_LAUNCH_TOUR,
  map: MAP_TOUR,
  emergency: EMERGENCY_TOUR,
  search: SEARCH_TOUR,
  planner: PLANNER_TOUR,
  navigation: NAVIGATION_TOUR,
  tracks: TRACKS_TOUR,
  roads: ROADS_TOUR,
  weather: WEATHER_TOUR,
  settings: SETTINGS_TOUR,
  trails: TRAILS_TOUR,
};
