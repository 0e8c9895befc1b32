import { millisecondsInHour, millisecondsInWeek } from 'date-fns/constants';
import { isClosureNotice } from './closure-notice';

function isClosureText(text: string, remainingValidityMs: number | null) {
  return isClosureNotice({ code: 'ANNAD', texts: [text], remainingValidityMs });
}

test.each([
  'The road is closed until further notice.',
  'The road is closed to all traffic.',
  'The road is closed to all vehicles.',
  'The road is temporarily closed due to flooding.',
  'The road has been closed, and a detour is signposted.',
  'The road is closed between Vík and Skógar.',
  'The road is closed due to stranded vehicles.',
  'The road is closed and will be inspected on Monday.',
  'Öxi: The road is impassable.',
  'The bridge is closed.',
  'Vegurinn er lokaður fyrir allri umferð.',
  'Vegurinn er lokaður um óákveðinn tíma.',
  'Vegurinn er lokaður vegna vörubíls sem valt.',
  'Veginum hefur verið lokað.',
  'Vegurinn er farinn í sundur við ána.',
  'Göngin eru lokuð.',
])('"%s" closes the road', (text) => {
  expect(isClosureText(text, millisecondsInWeek)).toBe(true);
});

test.each([
  'The road is closed to heavy vehicles.',
  'The road is closed due to thaw for vehicles over 5 tonnes.',
  'The road is closed to all vehicles over 3.5 t.',
  'The road is impassable for small cars.',
  'The road is closed in one direction.',
  'The road is no longer closed.',
  'The road may be closed at short notice.',
  'The road was closed yesterday.',
  'Vegurinn er lokaður vegna aurbleytu fyrir þungum ökutækjum.',
  'Vegurinn er ófær fólksbílum.',
  'Vegurinn er lokaður í aðra áttina.',
  'Vegurinn er ekki lokaður.',
  'Göngustígurinn er lokaður.',
])('"%s" does not close the road', (text) => {
  expect(isClosureText(text, millisecondsInHour)).toBe(false);
});

describe.each([
  'The road is closed at night.',
  'The road is closed due to blasting between 12:00 and 13:00.',
  'The road will be closed this evening because of avalanche danger.',
  'Vegurinn er lokaður vegna malbikunar á nóttunni.',
  'Vegurinn er lokaður frá kl. 21 til 6.',
  'Veginum verður lokað kl. 18 vegna snjóflóðahættu.',
])('the scheduled closure "%s"', (text) => {
  test('closes the road in advance when its notice expires within a day', () => {
    expect(isClosureText(text, 20 * millisecondsInHour)).toBe(true);
  });

  test.each([millisecondsInWeek, null])('does not close the road with a validity of %s ms', (validityMs) => {
    expect(isClosureText(text, validityMs)).toBe(false);
  });
});

test('a driving ban that starts later closes the road in advance', () => {
  const texts = ['The road will be closed from next Monday.'];
  expect(isClosureNotice({ code: 'ALLUR_AKSTUR_BANN', texts, remainingValidityMs: millisecondsInWeek })).toBe(
    true,
  );
});
