import { createHash } from 'node:crypto';

/** A repeatable pseudo-random number in the range [0, 1). */
export function getHashFraction(seed: string | number): number {
  return createHash('sha1').update(String(seed)).digest().readUInt32BE(0) / 2 ** 32;
}
