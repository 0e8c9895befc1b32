import { parseAddresses } from './read-addresses';

const HEADER = 'POSTNR,HEITI_NF,HUSNR,BOKST,N_HNIT_WGS84,E_HNIT_WGS84';
const ROW = '101,Vörðugata,7,b,64.15,-21.95';

function parseText(text: string): unknown[] {
  return parseAddresses(Buffer.from(text));
}

test.each([
  ['the published form', `${HEADER}\n${ROW}\n`],
  ['a byte order mark and Windows line ends', `\uFEFF${HEADER}\r\n${ROW}\r\n`],
  ['decimal commas and stray spaces', `${HEADER}\n101, Vörðugata , 7,b ,"64,15 "," -21,95"`],
  ['semicolons', `${HEADER.replaceAll(',', ';')}\n101;Vörðugata;7;b;64,15;-21,95`],
  ['a title and empty rows', `Staðfangaskrá\n\n${HEADER.toLowerCase()}\n,,,,,\n${ROW}\n\n`],
  ['decomposed Unicode', `${HEADER}\n${ROW.normalize('NFD')}`],
  ['a row without a position', `${HEADER}\n${ROW}\n101,Vörðugata,9,,,`],
])('reads %s', (_form, text) => {
  expect(parseText(text)).toMatchObject([
    { name: 'Vörðugata', houseNumber: 7, houseLetter: 'B', postcode: 101, lat: 64.15, lon: -21.95 },
  ]);
});

test.each([
  ['another kind of file', '<html>Not found</html>', 'expected a header with HEITI_NF'],
  [
    'a missing column',
    'POSTNR,HEITI_NF,HUSNR\n101,Vörðugata,7',
    'the header lacks N_HNIT_WGS84, E_HNIT_WGS84',
  ],
  [
    'text in a number',
    `${HEADER}\n101,Vörðugata,7,,north,-21.95`,
    'line 2: expected a number in N_HNIT_WGS84, got "north"',
  ],
  ['projected coordinates', `${HEADER}\n101,Vörðugata,7,,408000,357000`, 'WGS 84 coordinates in Iceland'],
])('rejects %s with its cause', (_fault, text, message) => {
  expect(() => parseText(text)).toThrow(message);
});

test('rejects a file that is not UTF-8 instead of garbling its names', () => {
  expect(() => parseAddresses(Buffer.from(`${HEADER}\n${ROW}`, 'latin1'))).toThrow('utf-8');
});
