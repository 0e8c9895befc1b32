import type { RequestListener } from 'node:http';
import type { HttpClient } from '@/core/adapters';
import { startLocalServer, type LocalServer } from '@/dev/servers/local-server';
import { createTestAdapters } from '@/test/support/test-adapters';
import { parseImage } from './parse-image';
import { MAX_RESPONSE_BYTES, REQUEST_TIMEOUT_MS, requestBytes, requestText } from './provider-request';

const REQUEST = { url: 'https://provider.test/feed', accept: '*/*' };
let server: LocalServer | undefined;

async function startServer(listener: RequestListener): Promise<HttpClient> {
  server = await startLocalServer(listener);
  return createTestAdapters({ serverUrl: server.url }).adapters.http;
}

afterEach(async () => {
  jest.useRealTimers();
  await server?.close();
});

test('decodes characters that straddle the slices of a long body', async () => {
  const text = `x${'þðæö'.repeat(10_000)}`;
  const http = await startServer((_, response) => response.end(text));
  expect(await requestText(http, REQUEST)).toBe(text);
});

test('reads status 204 as an empty body', async () => {
  const http = await startServer((_, response) => response.writeHead(204).end());
  expect(await requestText(http, REQUEST)).toBe('');
});

test('reports status 500 as a refusal', async () => {
  const http = await startServer((_, response) => response.writeHead(500).end());
  await expect(requestText(http, REQUEST)).rejects.toMatchObject({ reason: 'refused', httpStatus: 500 });
});

test('abandons an oversized body before its end', async () => {
  const http = await startServer((_, response) => response.write(new Uint8Array(MAX_RESPONSE_BYTES + 1)));
  await expect(requestText(http, REQUEST)).rejects.toMatchObject({ reason: 'invalid' });
});

test('rejects a body whose connection drops', async () => {
  const http = await startServer((_, response) => response.write('[', () => response.destroy()));
  await expect(requestText(http, REQUEST)).rejects.toMatchObject({ reason: 'unreachable' });
});

test('rejects a page in place of an image', async () => {
  const http = await startServer((_, response) => response.end('<html>Sign in</html>'));
  await expect(requestBytes(http, REQUEST).then(parseImage)).rejects.toMatchObject({ reason: 'invalid' });
});

test('times out on a body that stalls, even if the platform ignores the abort', async () => {
  const http: HttpClient = { fetch: async () => new Response(new ReadableStream()), downloadFile: jest.fn() };
  jest.useFakeTimers();
  const result = requestText(http, REQUEST).catch((error) => error);

  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(await result).toMatchObject({ reason: 'timeout' });
});
