import { parseWebcamDirection } from './webcam-direction';

test.each([
  ['Heiði séð til vesturs', 'W'],
  ['Séð til norðausturs', 'NE'],
  ['Heiði séð í austur', 'E'],
  ['Heiði séð suður', 'S'],
  ['Heiði séð niður á veg', 'down'],
  ['Heiði vestur séð til Víkur', null],
  ['', null],
])('the view %j has the direction %j', (description, expected) => {
  expect(parseWebcamDirection(description)).toBe(expected);
});
