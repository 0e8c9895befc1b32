import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';
import type { Crypto } from '@/core/adapters';
import { encodeHex } from '@/core/storage/hex';

export const crypto: Crypto = {
  computeSha256: async (bytes) =>
    encodeHex(await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>)),
  createUuid: () => randomUUID(),
};
