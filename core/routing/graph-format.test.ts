import { buildGraphBytes, createShortCutWays } from '@/test/support/synthetic-network';
import { decodeGraphArrays } from './graph-format';

let bytes: Uint8Array;

beforeAll(async () => {
  bytes = await buildGraphBytes({ ways: createShortCutWays() });
});

test('the arrays are views of the file’s bytes', () => {
  expect(decodeGraphArrays(bytes).points.buffer).toBe(bytes.buffer);
});

test('bytes at an unaligned offset give the same arrays', () => {
  const unalignedBytes = new Uint8Array(bytes.length + 3).subarray(3);
  unalignedBytes.set(bytes);
  expect(decodeGraphArrays(unalignedBytes)).toEqual(decodeGraphArrays(bytes));
});

test.each([0, 1000])('%d bytes without the marker are rejected', (length) => {
  expect(() => decodeGraphArrays(new Uint8Array(length))).toThrow('expected a header that starts with VRTG');
});

test('another version is rejected', () => {
  expect(() => decodeGraphArrays(bytes.with(4, 99))).toThrow(/expected version \d+, got 99/);
});

test('a truncated file is rejected', () => {
  expect(() => decodeGraphArrays(bytes.subarray(0, -2))).toThrow(`expected ${bytes.length} bytes`);
});
