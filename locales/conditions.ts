import { roadConditionsStrings } from './conditions-roads';
import { weatherStrings } from './conditions-weather';
import { defineStrings, isIcelandicSingular } from './define-strings';

const SHORT_CREDITS = { roads: 'Vegagerðin, CC BY 4.0', weather: 'Veðurstofa Íslands, CC BY 4.0' };

export const conditionsStrings = defineStrings({
  en: {
    ...roadConditionsStrings.en,
    ...weatherStrings.en,
    tabs: { Roads: 'Roads', Webcams: 'Webcams', Weather: 'Weather', WeatherMap: 'Weather map' },
    credits: {
      roads:
        'Based on information provided by the Icelandic Road and Coastal Administration (IRCA). Road conditions and webcams from Vegagerðin, CC\u00A0BY\u00A04.0.',
      weather:
        'Observations, forecasts and warnings from Veðurstofa Íslands (Icelandic Met Office), CC\u00A0BY\u00A04.0.',
    },
    shortCredits: SHORT_CREDITS,
    retrieved: (time: string) => `Retrieved ${time}.`,
    updated: (time: string) => `Updated ${time}`,
    offline: (time: string) => `Offline — data from ${time}`,
    noData: 'No data yet — connect once to fetch conditions',
    noDataHint: 'Once fetched, it stays on the phone for when there is no signal.',
    skippedRows: (count: number) => `${count} ${count === 1 ? 'entry' : 'entries'} could not be read`,
    skippedImages: (count: number) => `${count} ${count === 1 ? 'image was' : 'images were'} not updated`,
    refresh: 'Refresh',
    refreshMessages: {
      offline: 'Refresh is off until you are back online.',
      timeout: 'The service took too long. Try again in a minute.',
      unreachable: 'The service could not be reached. Try again in a minute.',
      refused: 'The service is not available. Try again in a minute.',
      invalid: 'The service sent no usable data. Try again in a minute.',
      storage: 'Could not save for offline use. Free some space on the phone.',
    },
  },
  is: {
    ...roadConditionsStrings.is,
    ...weatherStrings.is,
    tabs: { Roads: 'Færð', Webcams: 'Myndavélar', Weather: 'Veður', WeatherMap: 'Veðurkort' },
    credits: {
      roads: 'Byggt á gögnum frá Vegagerðinni. Færð og vefmyndavélar, CC\u00A0BY\u00A04.0.',
      weather: 'Athuganir, spár og viðvaranir: Veðurstofa Íslands, CC\u00A0BY\u00A04.0.',
    },
    shortCredits: SHORT_CREDITS,
    retrieved: (time) => `Sótt kl. ${time}.`,
    updated: (time) => `Uppfært kl. ${time}`,
    offline: (time) => `Ótengt — gögn frá kl. ${time}`,
    noData: 'Engin gögn enn — tengstu netinu til að sækja þau',
    noDataHint: 'Sótt gögn geymast í símanum og nýtast þar sem ekkert samband er.',
    skippedRows: (count) =>
      `Ekki tókst að lesa ${count} ${isIcelandicSingular(count) ? 'færslu' : 'færslur'}`,
    skippedImages: (count) =>
      `Ekki tókst að uppfæra ${count} ${isIcelandicSingular(count) ? 'mynd' : 'myndir'}`,
    refresh: 'Uppfæra',
    refreshMessages: {
      offline: 'Hægt verður að uppfæra þegar samband næst.',
      timeout: 'Þjónustan svaraði ekki í tæka tíð. Reyndu aftur eftir mínútu.',
      unreachable: 'Ekki náðist í þjónustuna. Reyndu aftur eftir mínútu.',
      refused: 'Þjónustan liggur niðri. Reyndu aftur eftir mínútu.',
      invalid: 'Engin nothæf gögn bárust. Reyndu aftur eftir mínútu.',
      storage: 'Ekki tókst að vista gögnin. Losaðu pláss í símanum.',
    },
  },
});
