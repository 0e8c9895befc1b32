import fc from 'fast-check';
import { listBaseForms } from './declension';
import { foldName } from './fold-name';
import { listSpellings, toSearchKey } from './search-key';
import { computeEditDistances } from './typos';

function getKey(text: string): string {
  return toSearchKey(foldName(text));
}

test.each([
  ['Þórsmörk', 'thorsmork'],
  ['Þórsmörk'.normalize('NFD'), 'thorsmork'],
  ['SEYÐISFJÖRÐUR', 'seydisfjordur'],
  ['Snæfell', 'snaefell'],
  ['  Stóra-Laxá (veiðihús) ', 'stora laxa veidihus'],
  ['Tommi’s', 'tommis'],
])('folds %s to %s', (name, expected) => {
  expect(foldName(name)).toBe(expected);
});

test('the key of a prefix is a prefix of the key', () => {
  const text = fc.string({ unit: fc.constantFrom(...'aeoiyslck 1') });
  fc.assert(
    fc.property(text, text, (head, tail) => toSearchKey(head + tail).startsWith(toSearchKey(head))),
    { seed: 1, numRuns: 500 },
  );
});

test('a key keeps repeated digits', () => {
  expect(getKey('F88')).not.toBe(getKey('F8'));
});

test.each([
  ['thorsmoerk', 'Þórsmörk'],
  ['porsmork', 'Þórsmörk'],
  ['tingvellir', 'Þingvellir'],
  ['seythisfjorthur', 'Seyðisfjörður'],
  ['isafjordhur', 'Ísafjörður'],
  ['bergporshvoll', 'Bergþórshvoll'],
  ['snafell', 'Snæfell'],
  ['snaifell', 'Snæfell'],
  ['reikjavic', 'Reykjavík'],
])('%s is a spelling of %s', (text, name) => {
  expect(listSpellings(getKey(text))).toContain(getKey(name));
});

test.each([
  ['Öldugötu', 'Öldugata'],
  ['Landmannalaugum', 'Landmannalaugar'],
  ['Laugavegurinn', 'Laugavegur'],
  ['Laugaveginum', 'Laugavegur'],
  ['Ísafirði', 'Ísafjörður'],
  ['Ísafjarðar', 'Ísafjörður'],
  ['Þingvöllum', 'Þingvellir'],
  ['Hvolsvelli', 'Hvolsvöllur'],
  ['Vatnajökli', 'Vatnajökull'],
  ['Reykjum', 'Reykir'],
  ['Reykjavíkur', 'Reykjavík'],
  ['Þórsmerkur', 'Þórsmörk'],
  ['Esjunni', 'Esja'],
  ['Bláa lóninu', 'Bláa lónið'],
  ['Fögrubrekku', 'Fagrabrekka'],
  ['Syðra-Hóli', 'Syðri-Hóll'],
  ['Háafossi', 'Háifoss'],
  ['Nýjadal', 'Nýidalur'],
])('%s is a form of %s', (text, name) => {
  expect(listBaseForms(getKey(text))).toContain(getKey(name));
});

test('a stem without a vowel is rejected, so Granni is no form of the airport code GRY', () => {
  expect(listBaseForms(getKey('Granni'))).not.toContain(getKey('GRY'));
});

test.each([
  ['hekla', 'hekla', 0],
  ['hkela', 'hekla', 1],
  ['heka', 'hekla', 1],
  ['jekla', 'hekla', 1],
  ['ehklar', 'hekla', 2],
  ['askja', 'hekla', 3],
])('the edit distance from %s to %s, capped at 3, is %d', (source, target, expected) => {
  expect(computeEditDistances(source, target, 2).toWhole).toBe(expected);
});

test('a typo in an unfinished name is measured to the closest prefix', () => {
  expect(computeEditDistances('lamdman', 'landmanalaugar', 2)).toEqual({ toWhole: 3, toPrefix: 1 });
});
