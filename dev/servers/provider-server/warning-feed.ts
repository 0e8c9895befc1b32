import { millisecondsInHour } from 'date-fns/constants';
import type { Scenario, ResponseContext } from './configuration';

type Translations = [icelandic: string, english: string];

/** Rough outlines drawn for the mock, as `lat,lon` pairs. */
const AREAS = {
  westfjords: {
    id: 5,
    names: ['Vestfirðir', 'Westfjords'],
    outline: '65.4,-24.7 66.6,-23.3 66.5,-22.1 65.9,-21.2 65.4,-21.6',
  },
  northwest: {
    id: 6,
    names: ['Strandir og Norðurland vestra', 'Northwest Iceland'],
    outline: '64.9,-21.4 65.9,-21.2 66.3,-18.8 65.2,-18.7',
  },
  southeast: {
    id: 10,
    names: ['Suðausturland', 'Southeast Iceland'],
    outline: '63.3,-19.1 63.9,-18.7 64.7,-15.1 64.3,-14.4 63.6,-16.5',
  },
  highlands: {
    id: 11,
    names: ['Miðhálendið', 'Central highlands'],
    outline: '63.9,-19.3 64.6,-20.6 65.2,-19.5 65.2,-15.6 64.6,-15.6',
  },
};

interface WarningTemplate {
  area: keyof typeof AREAS;
  color: 'Yellow' | 'Orange' | 'Red';
  /** Hours from now. */
  periodH: [start: number, end: number];
  headlines: Translations;
  descriptions: Translations;
}

const SEVERITIES = { Yellow: 'Moderate', Orange: 'Severe', Red: 'Extreme' };

const TEMPLATES: Record<Scenario, WarningTemplate[]> = {
  summer: [
    {
      area: 'southeast',
      color: 'Yellow',
      periodH: [-2, 9],
      headlines: ['Allhvöss austanátt', 'Strong easterly wind'],
      descriptions: [
        'Austan 13-18 m/s og hviður að 25 m/s undir jöklum. Varasamt fyrir húsbíla og hjólhýsi.',
        'East 13-18 m/s, with gusts of 25 m/s below the glaciers. Hazardous for camper vans and trailers.',
      ],
    },
  ],
  winterStorm: [
    {
      area: 'highlands',
      color: 'Yellow',
      periodH: [3, 26],
      headlines: ['Norðan hvassviðri og snjókoma', 'Northerly gale and snow'],
      descriptions: [
        'Norðan 18-25 m/s og lítið skyggni. Ekkert veður til útivistar.',
        'North 18-25 m/s and poor visibility. Conditions are unsuitable for outdoor activity.',
      ],
    },
    {
      area: 'westfjords',
      color: 'Red',
      periodH: [-3, 8],
      headlines: ['Norðan rok og stórhríð', 'Violent northerly blizzard'],
      descriptions: [
        'Norðan 25-30 m/s og mikil snjókoma. Fjallvegir eru lokaðir og hætta er á snjóflóðum. Haldið ykkur innandyra.',
        'North 25-30 m/s with heavy snow. Mountain roads are closed and there is a risk of avalanches. Stay indoors.',
      ],
    },
    {
      area: 'northwest',
      color: 'Orange',
      periodH: [-1, 14],
      headlines: ['Norðan stormur og hríð', 'Northerly severe gale and blizzard'],
      descriptions: [
        'Norðan 20-28 m/s með snjókomu og skafrenningi. Vegir geta lokast með stuttum fyrirvara.',
        'North 20-28 m/s with falling and drifting snow. Roads may close at short notice.',
      ],
    },
  ],
};

export function createWarningRows({ scenario, nowMs }: ResponseContext): object[] {
  function formatTime(offsetH: number): string {
    const timeMs = (Math.floor(nowMs / millisecondsInHour) + offsetH) * millisecondsInHour;
    return new Date(timeMs).toISOString().replace('.000Z', '-00:00');
  }

  return TEMPLATES[scenario].map(({ area, color, periodH, headlines, descriptions }) => {
    const { id, names, outline } = AREAS[area];
    return {
      identifier: `synthetic-${area}`,
      msgtype: 'Alert',
      references: null,
      category: ['Met'],
      area_id: id,
      parameter: { Color: [color] },
      severity: SEVERITIES[color],
      sent: formatTime(-12),
      onset: formatTime(periodH[0]),
      expires: formatTime(periodH[1]),
      headline_is: headlines[0],
      headline_en: headlines[1],
      description_is: descriptions[0],
      description_en: descriptions[1],
      geocode_is: { Spásvæði: [names[0]] },
      geocode_en: { 'Forecast Region': [names[1]] },
      polygon: [`${outline} ${outline.split(' ')[0]}`],
    };
  });
}
