import { createFormatError } from './provider-error';
import type { ProviderResponse } from './provider-request';

export interface ProviderImage {
  bytes: Uint8Array;
  extension: string;
  lastModifiedMs: number | null;
}

const SIGNATURES = [
  { extension: 'jpg', prefix: [0xff, 0xd8, 0xff] },
  { extension: 'png', prefix: [0x89, 0x50, 0x4e, 0x47] },
  { extension: 'gif', prefix: [0x47, 0x49, 0x46, 0x38] },
];

/** Checks the file signature, because a captive portal responds to any URL with HTML. */
export function parseImage({ bytes, headers }: ProviderResponse): ProviderImage {
  const signature = SIGNATURES.find(({ prefix }) => prefix.every((byte, index) => bytes[index] === byte));
  if (!signature) throw createFormatError('a JPEG, PNG or GIF signature', bytes.subarray(0, 4).join(' '));
  const lastModifiedMs = Date.parse(headers.get('Last-Modified') ?? '');
  return {
    bytes,
    extension: signature.extension,
    lastModifiedMs: Number.isNaN(lastModifiedMs) ? null : lastModifiedMs,
  };
}
