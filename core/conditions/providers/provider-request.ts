import type { HttpClient, HttpResponse } from '@/core/adapters';
import { mapInSlices } from '@/core/async/map-in-slices';
import { ProviderError } from './provider-error';

export const REQUEST_TIMEOUT_MS = 15_000;

/** About five times the largest known response. */
export const MAX_RESPONSE_BYTES = 2_000_000;

/** The phone's TextDecoder is written in JavaScript, so a body is decoded in slices. */
const DECODE_SLICE_BYTES = 8192;

interface ProviderRequest {
  url: string;
  /** The `Accept` header. Vegagerðin selects JSON or XML by it. */
  accept: string;
}

export interface ProviderResponse {
  bytes: Uint8Array;
  headers: HttpResponse['headers'];
}

async function readBody(response: HttpResponse, url: string): Promise<Uint8Array> {
  if (!response.body) return new Uint8Array(0);
  const reader = response.body.getReader();
  const chunks: { offset: number; bytes: Uint8Array }[] = [];
  let sizeBytes = 0;
  for (let result = await reader.read(); !result.done; result = await reader.read()) {
    chunks.push({ offset: sizeBytes, bytes: result.value });
    sizeBytes += result.value.length;
    if (sizeBytes > MAX_RESPONSE_BYTES)
      throw new ProviderError('invalid', `Response of ${url} exceeds ${MAX_RESPONSE_BYTES} bytes`);
  }

  const body = new Uint8Array(sizeBytes);
  for (const { offset, bytes } of chunks) body.set(bytes, offset);
  return body;
}

async function sendRequest(
  http: HttpClient,
  { url, accept }: ProviderRequest,
  signal: AbortSignal,
): Promise<ProviderResponse> {
  const response = await http.fetch(url, { signal, headers: { Accept: accept } });
  const { ok, status, headers } = response;
  if (!ok) throw new ProviderError('refused', `Request to ${url} failed with status ${status}`, status);
  return { bytes: await readBody(response, url), headers };
}

/** Rejects with a ProviderError only. The timeout covers the whole body. */
export async function requestBytes(http: HttpClient, request: ProviderRequest): Promise<ProviderResponse> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_, reject) => {
    const message = `Request to ${request.url} exceeded ${REQUEST_TIMEOUT_MS} ms`;
    timer = setTimeout(() => reject(new ProviderError('timeout', message)), REQUEST_TIMEOUT_MS);
  });

  try {
    return await Promise.race([sendRequest(http, request, controller.signal), timeout]);
  } catch (error) {
    controller.abort();
    if (error instanceof ProviderError) throw error;
    throw new ProviderError('unreachable', `Request to ${request.url} failed: ${String(error)}`);
  } finally {
    clearTimeout(timer);
  }
}

export async function requestText(http: HttpClient, request: ProviderRequest): Promise<string> {
  const { bytes } = await requestBytes(http, request);
  const slices: Uint8Array[] = [];
  for (let offset = 0; offset < bytes.length; offset += DECODE_SLICE_BYTES)
    slices.push(bytes.subarray(offset, offset + DECODE_SLICE_BYTES));

  const decoder = new TextDecoder();
  return (await mapInSlices(slices, (slice) => decoder.decode(slice, { stream: true }))).join('');
}
