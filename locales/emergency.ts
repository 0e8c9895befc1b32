import type { CompassPoint } from '@/core/geo/measure';
import { defineStrings } from './define-strings';

const ENGLISH_DIRECTIONS = {
  N: 'north',
  NE: 'north-east',
  E: 'east',
  SE: 'south-east',
  S: 'south',
  SW: 'south-west',
  W: 'west',
  NW: 'north-west',
};
const ICELANDIC_DIRECTIONS = {
  N: 'norður',
  NE: 'norðaustur',
  E: 'austur',
  SE: 'suðaustur',
  S: 'suður',
  SW: 'suðvestur',
  W: 'vestur',
  NW: 'norðvestur',
};

export const emergencyStrings = defineStrings({
  en: {
    title: 'Emergency',
    call: 'Call 112',
    callFailed: 'The dialler did not open. Dial 112 on your phone.',
    decimalDegrees: 'Decimal degrees',
    degreesMinutes: 'Degrees and minutes',
    accuracy: 'Accuracy',
    altitude: 'Above sea level',
    fixAge: 'GPS fix',
    nearestPlace: 'Nearest place',
    atPlace: 'I am at this place',
    offsetFromPlace: (distance: string, direction: CompassPoint) =>
      `I am ${distance} ${ENGLISH_DIRECTIONS[direction]} of it`,
    staleFix: (age: string) => `This is your last known position, from ${age}. Tell 112 how old it is.`,
    inaccurateFix: 'This position is approximate. Tell 112 its accuracy.',
    waitingTitle: 'Finding your position',
    waitingHint: 'Give the phone a clear view of the sky. You can call 112 now.',
    noPositionTitle: 'You can still call 112',
    noPositionHint: 'Tell them where you started, where you were going and what you can see.',
    recoveryTitle: 'Something went wrong',
    recoveryHint: 'This screen stopped working. Your tracks are safe, and a recording in progress continues.',
  },
  is: {
    title: 'Neyð',
    call: 'Hringja í 112',
    callFailed: 'Ekki tókst að hefja símtal. Hringdu í 112 úr símanum.',
    decimalDegrees: 'Gráður með tugabrotum',
    degreesMinutes: 'Gráður og mínútur',
    accuracy: 'Nákvæmni',
    altitude: 'Yfir sjávarmáli',
    fixAge: 'GPS-mæling',
    nearestPlace: 'Næsti staður',
    atPlace: 'Ég er á staðnum',
    offsetFromPlace: (distance, direction) => `Ég er ${distance} í ${ICELANDIC_DIRECTIONS[direction]} þaðan`,
    staleFix: (age) => `Þetta er síðasta þekkta staðsetning (${age}). Segðu 112 hve gömul hún er.`,
    inaccurateFix: 'Staðsetningin er ónákvæm. Segðu 112 hver nákvæmnin er.',
    waitingTitle: 'Leitað að staðsetningu',
    waitingHint: 'Hafðu símann undir berum himni. Þú getur hringt í 112 strax.',
    noPositionTitle: 'Þú getur samt hringt í 112',
    noPositionHint: 'Segðu hvaðan þú lagðir af stað, hvert þú ætlaðir og hvað þú sérð í kringum þig.',
    recoveryTitle: 'Eitthvað fór úrskeiðis',
    recoveryHint:
      'Þessi skjár hætti að virka. Ferlarnir þínir eru óhultir og upptaka sem er í gangi heldur áfram.',
  },
});
