import type { Adapters, HttpClient } from '@/core/adapters';

interface FetchHttpClientOptions extends Pick<Adapters, 'fileSystem' | 'networkType'> {
  /** Receives each `https://host/path` request as `/host/path`, so that nothing reaches a real provider. */
  providerServerUrl: string;
}

/** An HttpClient on the Fetch API that fails while the fake phone has no network. */
export function createFetchHttpClient({
  fileSystem,
  networkType,
  providerServerUrl,
}: FetchHttpClientOptions): HttpClient {
  function assertOnline(url: string): void {
    if (networkType.getState() === 'none') throw new Error(`Request to ${url} failed: networkType is none`);
  }

  const http: HttpClient = {
    async fetch(url, options) {
      assertOnline(url);
      return fetch(url.replace(/^https:\/\//, `${providerServerUrl}/`), { ...options, cache: 'no-store' });
    },
    async downloadFile({ url, destinationPath, signal, onProgress }) {
      const response = await http.fetch(url, { signal });
      if (!response.ok || !response.body)
        throw new Error(`Request to ${url} failed with status ${response.status}`);
      await fileSystem.deletePath(destinationPath);
      const file = await fileSystem.openFile(destinationPath);
      try {
        const reader = response.body.getReader();
        let bytesWritten = 0;
        for (let result = await reader.read(); !result.done; result = await reader.read()) {
          assertOnline(url);
          await file.write(bytesWritten, result.value);
          bytesWritten += result.value.length;
          onProgress(bytesWritten);
        }
      } finally {
        await file.close();
      }
    },
  };
  return http;
}
