import { applyContentPatch, createContentPatch } from './content-patch';

const route = {
  id: 'route',
  slot: 'slot-route',
  data: { features: ['line'] },
  layers: [{ id: 'route-line' }],
};
const position = {
  id: 'position',
  slot: 'slot-position',
  data: { features: ['first'] },
  layers: [{ id: 'dot' }],
};
const previous = { mapStyle: { version: 8 }, overlays: [route, position] };
const next = { ...previous, overlays: [route, { ...position, data: { features: ['second'] } }] };

test('sends only the data that changed', () => {
  expect(createContentPatch(previous, next)).toEqual({
    overlays: [
      { id: 'route', slot: 'slot-route' },
      { id: 'position', slot: 'slot-position', data: { features: ['second'] } },
    ],
  });
});

test.each([
  ['empty', null],
  ['earlier', previous],
])('reconstructs the content from %s content', (_name, content) => {
  expect(applyContentPatch(content, createContentPatch(content, next))).toEqual(next);
});
