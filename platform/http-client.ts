import { File } from 'expo-file-system';
import { fetch } from 'expo/fetch';
import type { HttpClient } from '@/core/adapters';
import { prepareFile } from './file-system';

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
      await task.downloadAsync();
    } finally {
      task.release();
    }
  },
};
