import { File } from 'expo-file-system';
import { fetch } from 'expo/fetch';
import type { HttpClient } from '@/core/adapters';
import { prepareFile } from './file-system';

function rejectOnAbort(signal: AbortSignal, url: string): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error(`Download of ${url} was aborted`)));
  });
}

export const httpClient: HttpClient = {
  // A cookie would let a provider link one user's requests.
  fetch: (url, options) => fetch(url, { ...options, credentials: 'omit' }),

  async downloadFile({ url, destinationPath, signal, onProgress }) {
    const task = File.createDownloadTask(url, prepareFile(destinationPath), {
      signal,
      sessionType: 'background',
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
    });
    try {
      // Android never settles a task that is cancelled between two reads of the response body.
      await Promise.race([task.downloadAsync(), rejectOnAbort(signal, url)]);
    } finally {
      task.release();
    }
  },
};
