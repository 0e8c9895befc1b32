const DAY_COLORS = {
  /** Lines on the map and in the overview. */
  roadStatus: {
    closed: '#C81E1E',
    impassable: '#C81E1E',
    difficult: '#E08600',
    unknown: '#8A969C',
    open: '#2E9E55',
  },
  /** The weather office's own colour code. */
  warningLevel: {
    yellow: { fill: '#F7D64A', text: '#2B2300' },
    orange: { fill: '#F49B38', text: '#2B1500' },
    red: { fill: '#BE2222', text: '#FFFFFF' },
  },
  weather: {
    sun: '#F7B500',
    moon: '#7686B8',
    cloud: '#C4CED5',
    darkCloud: '#93A1AC',
    rain: '#1F74C9',
    snow: '#4BA3DB',
    warm: '#B4480A',
    cold: '#1C64B0',
  },
};

export type ConditionsColors = typeof DAY_COLORS;

const NIGHT_COLORS: ConditionsColors = {
  roadStatus: {
    closed: '#DB5A52',
    impassable: '#DB5A52',
    difficult: '#C08A2E',
    unknown: '#6C797F',
    open: '#3F9160',
  },
  warningLevel: {
    yellow: { fill: '#54480F', text: '#F3DE7C' },
    orange: { fill: '#66380C', text: '#FBC48A' },
    red: { fill: '#701F1B', text: '#FFCFCB' },
  },
  weather: {
    sun: '#D9A521',
    moon: '#A5B0D6',
    cloud: '#8996A0',
    darkCloud: '#66737D',
    rain: '#62A6E8',
    snow: '#9CCBEA',
    warm: '#E8A068',
    cold: '#7DB4EA',
  },
};

export const CONDITIONS_COLORS = { day: DAY_COLORS, night: NIGHT_COLORS };
