import { defineStrings } from './define-strings';

export const conditionsStrings = defineStrings({
  en: {
    credits: {
      roads:
        'Based on information provided by the Icelandic Road and Coastal Administration (IRCA). Road conditions and webcams from Vegagerðin, CC BY 4.0.',
      weather:
        'Observations, forecasts and warnings from Veðurstofa Íslands (Icelandic Met Office), CC BY 4.0.',
    },
  },
  is: {
    credits: {
      roads: 'Byggt á gögnum frá Vegagerðinni. Færð og vefmyndavélar, CC BY 4.0.',
      weather: 'Athuganir, spár og viðvaranir: Veðurstofa Íslands, CC BY 4.0.',
    },
  },
});
