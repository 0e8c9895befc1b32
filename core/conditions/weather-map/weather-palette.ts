import type { WeatherVariable } from '@/core/conditions/weather-records';
import type { MapTheme } from '@/core/map/map-view';

interface ColorStop {
  value: number;
  color: string;
  opacity: number;
}

function createScale(...stops: [value: number, color: string, opacity?: number][]): ColorStop[] {
  return stops.map(([value, color, opacity = 1]) => ({ value, color, opacity }));
}

/** Ascending stops, shared by the map and its legend. */
export const WEATHER_SCALES: Record<WeatherVariable, ColorStop[]> = {
  precip: createScale(
    [0, '#A5DCF2', 0],
    [0.1, '#8ED2F0', 0.7],
    [0.5, '#4FB2EA'],
    [1, '#2488DE'],
    [2, '#1A5BC9'],
    [4, '#4A36B0'],
    [8, '#B02BB5'],
  ),
  wind: createScale(
    [0, '#C9E9CF', 0.3],
    [5, '#94D8AE'],
    [10, '#3DBBC4'],
    [15, '#3F86DB'],
    [20, '#7A4FD0'],
    [25, '#B22FAE'],
    [30, '#E8368F'],
  ),
  temp: createScale(
    [-15, '#6A4CC0'],
    [-10, '#4A6FD8'],
    [-5, '#55A8EA'],
    [0, '#B4E4F2'],
    [5, '#9AD9A2'],
    [10, '#F2E573'],
    [15, '#F8B04A'],
    [20, '#E8722C'],
  ),
  cloud: createScale(
    [0, '#FBE9A2', 0.6],
    [25, '#E3E2D2', 0.6],
    [50, '#B9C2CB', 0.8],
    [75, '#8D9AA8'],
    [100, '#66748A'],
  ),
};

interface WeatherMapPalette {
  sea: string;
  land: string;
  outline: string;
  text: string;
  halo: string;
  /** The opacity of one circle. About four overlap at any point. */
  fieldOpacity: number;
  /** The combined opacity of those circles. */
  legendOpacity: number;
}

/** The background is neutral, so that only the weather field has colour. */
export const WEATHER_MAP_PALETTES: Record<MapTheme, WeatherMapPalette> = {
  day: {
    sea: '#E4EBEF',
    land: '#FAFAF6',
    outline: '#33444F',
    text: '#101A21',
    halo: 'rgba(255, 255, 255, 0.85)',
    fieldOpacity: 0.3,
    legendOpacity: 0.8,
  },
  night: {
    sea: '#0C141A',
    land: '#232A2D',
    outline: '#9AA9B2',
    text: '#DDE3E4',
    halo: 'rgba(10, 14, 17, 0.85)',
    fieldOpacity: 0.12,
    legendOpacity: 0.45,
  },
};
