import { addProtocol, setWorkerUrl, type AddProtocolAction, type RequestParameters } from 'maplibre-gl';
import workerSourceText from 'maplibre-gl/dist/maplibre-gl-worker.mjs';
import { PMTiles, Protocol } from 'pmtiles';
import type { ByteRange } from '@/core/adapters';

/** Reads a `file://` URI of an installed package. */
export type ByteSource = (uri: string, range?: ByteRange) => Promise<Uint8Array>;

/** maplibre-gl does not accept a handler for `file://`, so those requests are renamed to this protocol. */
const LOCAL_PROTOCOL = 'local';
const PMTILES_URL_PATTERN = /^pmtiles:\/\/(.+?)(?:\/\d+\/\d+\/\d+)?$/;

export function transformFileRequest(url: string): RequestParameters {
  return { url: url.replace(/^file:/, `${LOCAL_PROTOCOL}:`) };
}

function copyToArrayBuffer(bytes: Uint8Array): ArrayBuffer {
  return bytes.slice().buffer;
}

/** Makes every maplibre-gl map of the page load its worker, tiles, glyphs and sprites without a network. */
export function registerByteSource(readBytes: ByteSource): void {
  setWorkerUrl(URL.createObjectURL(new Blob([workerSourceText], { type: 'text/javascript' })));

  addProtocol(LOCAL_PROTOCOL, async ({ url, type }) => {
    const bytes = await readBytes(url.replace(`${LOCAL_PROTOCOL}:`, 'file:'));
    return { data: type === 'json' ? JSON.parse(new TextDecoder().decode(bytes)) : copyToArrayBuffer(bytes) };
  });

  const archives = new Protocol();
  addProtocol('pmtiles', (request, abortController) => {
    const uri = request.url.replace(PMTILES_URL_PATTERN, '$1');
    if (!archives.get(uri)) {
      archives.add(
        new PMTiles({
          getKey: () => uri,
          getBytes: async (offset, length) => ({
            data: copyToArrayBuffer(await readBytes(uri, { offset, length })),
          }),
        }),
      );
    }
    return archives.tilev4(request, abortController) as ReturnType<AddProtocolAction>;
  });
}
