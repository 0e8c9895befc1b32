import { existsSync, statSync } from 'node:fs';
import { open, readFile, rm } from 'node:fs/promises';
import pRetry, { AbortError } from 'p-retry';
import { writeFileAtomically } from '@/map-builder/pipeline/write-file-atomically';
import { parseWfsException } from './wfs-exception';

const RETRY_COUNT = 5;
const PARTIAL_CONTENT = 206;
const RANGE_NOT_SATISFIABLE = 416;
const RETRYABLE_CLIENT_STATUSES = [408, RANGE_NOT_SATISFIABLE, 429];

export interface DownloadOptions {
  signal: AbortSignal;
  /** Doubles with each retry. */
  retryDelayMs: number;
  onProgress(receivedBytes: number, totalBytes: number | null): void;
  onRetry(error: Error): void;
}

/** Kept beside a download, so that a later run can resume or skip it. */
interface DownloadRecord {
  /** The `If-Range` value. Without one, a partial file cannot be resumed safely. */
  validator: string | null;
  lastModified: string | null;
  isComplete: boolean;
}

function getRecordPath(path: string): string {
  return `${path}.download`;
}

function getStoredBytes(path: string): number {
  return statSync(path, { throwIfNoEntry: false })?.size ?? 0;
}

async function readRecord(path: string): Promise<DownloadRecord | null> {
  if (!existsSync(path) || !existsSync(getRecordPath(path))) return null;
  return JSON.parse(await readFile(getRecordPath(path), 'utf8'));
}

function createRecord(headers: Headers): DownloadRecord {
  const etag = headers.get('etag');
  const lastModified = headers.get('last-modified');
  // A range counts the encoded bytes, and `If-Range` takes no weak ETag.
  const validator = etag && !etag.startsWith('W/') ? etag : lastModified;
  return { validator: headers.has('content-encoding') ? null : validator, lastModified, isComplete: false };
}

async function createResponseError(response: Response): Promise<Error> {
  const { ok, status, statusText } = response;
  const reason = parseWfsException(await response.text());
  if (ok) return new AbortError('the server sent a web page instead of data');
  const message = `HTTP ${status} ${reason ? `"${reason}"` : statusText}`;
  return status >= 500 || RETRYABLE_CLIENT_STATUSES.includes(status)
    ? new Error(message)
    : new AbortError(message);
}

async function writeBody(
  response: Response,
  path: string,
  onProgress: DownloadOptions['onProgress'],
): Promise<void> {
  const file = await open(path, 'a');
  try {
    let receivedBytes = (await file.stat()).size;
    const remainingBytes = Number(response.headers.get('content-length'));
    const totalBytes = remainingBytes > 0 ? receivedBytes + remainingBytes : null;
    for await (const bytes of response.body ?? []) {
      await file.appendFile(bytes);
      receivedBytes += bytes.length;
      onProgress(receivedBytes, totalBytes);
    }
  } finally {
    await file.close();
  }
}

async function attemptDownload(url: string, path: string, options: DownloadOptions): Promise<DownloadRecord> {
  const previousRecord = await readRecord(path);
  if (previousRecord?.isComplete) return previousRecord;
  const headers: Record<string, string> = { 'accept-encoding': 'identity' };
  if (previousRecord?.validator) {
    headers.range = `bytes=${getStoredBytes(path)}-`;
    headers['if-range'] = previousRecord.validator;
  }

  // `fetch` leaves a listener on its signal, so each request gets one of its own.
  const response = await fetch(url, { headers, signal: AbortSignal.any([options.signal]) });
  if (!response.ok || response.headers.get('content-type')?.includes('text/html')) {
    if (response.status === RANGE_NOT_SATISFIABLE) await rm(path, { force: true });
    throw await createResponseError(response);
  }

  const record = createRecord(response.headers);
  if (response.status !== PARTIAL_CONTENT) await rm(path, { force: true });
  await writeFileAtomically(getRecordPath(path), JSON.stringify(record));
  await writeBody(response, path, options.onProgress);
  record.isComplete = true;
  await writeFileAtomically(getRecordPath(path), JSON.stringify(record));
  return record;
}

/** `fetch` reports every network failure as a TypeError, with the reason in its cause. */
function getUnderlyingError(error: Error): Error {
  if (!(error.name === 'TypeError' && error.cause)) return error;
  const { message, code } = error.cause as NodeJS.ErrnoException;
  return new Error(message || code);
}

/** A download of gigabytes can lose its connection many times, so only an attempt that adds no bytes fails. */
async function resumeWhileProgressing(
  url: string,
  path: string,
  options: DownloadOptions,
): Promise<DownloadRecord> {
  for (;;) {
    const initialBytes = getStoredBytes(path);
    try {
      return await attemptDownload(url, path, options);
    } catch (error) {
      if (getStoredBytes(path) <= initialBytes) throw getUnderlyingError(error as Error);
    }
  }
}

/** Downloads `url` to `path`, resuming a partial file when the server still has the same content. */
export async function downloadFile(
  url: string,
  path: string,
  options: DownloadOptions,
): Promise<DownloadRecord> {
  try {
    return await pRetry(() => resumeWhileProgressing(url, path, options), {
      retries: RETRY_COUNT,
      minTimeout: options.retryDelayMs,
      signal: options.signal,
      onFailedAttempt(error) {
        if (error.retriesLeft > 0 && !options.signal.aborted) options.onRetry(error);
      },
    });
  } catch (error) {
    throw new Error(`${(error as Error).message} (${url})`);
  }
}
