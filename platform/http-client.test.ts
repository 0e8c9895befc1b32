import '@/test/native-mocks/phone-modules';
import { File } from 'expo-file-system';
import { fetch } from 'expo/fetch';
import { httpClient } from './http-client';

const { signal } = new AbortController();
const request = {
  url: 'https://maps.example/chunk',
  destinationPath: 'chunks/first',
  signal,
  onProgress: jest.fn(),
};

test('sends no cookies', async () => {
  await httpClient.fetch(request.url, { signal });
  expect(fetch).toHaveBeenCalledWith(request.url, { signal, credentials: 'omit' });
});

test('reports download progress in bytes', async () => {
  File.createDownloadTask.mockImplementation((_url, _file, { onProgress }) => ({
    downloadAsync: async () => onProgress({ bytesWritten: 512, totalBytes: 1024 }),
    release() {},
  }));
  await httpClient.downloadFile(request);
  expect(request.onProgress).toHaveBeenCalledWith(512);
});

test('releases the native task of a failed download', async () => {
  const task = { downloadAsync: jest.fn().mockRejectedValue(new Error('HTTP 500')), release: jest.fn() };
  File.createDownloadTask.mockReturnValue(task);
  await expect(httpClient.downloadFile(request)).rejects.toThrow('HTTP 500');
  expect(task.release).toHaveBeenCalled();
});

test('rejects an aborted download whose native task never settles', async () => {
  File.createDownloadTask.mockReturnValue({ downloadAsync: () => new Promise(() => {}), release() {} });
  const controller = new AbortController();
  const download = httpClient.downloadFile({ ...request, signal: controller.signal });

  controller.abort();

  await expect(download).rejects.toThrow('aborted');
});
