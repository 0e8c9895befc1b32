/** The subset of the Fetch API's Response that the app reads. */
export type HttpResponse = Pick<Response, 'ok' | 'status' | 'headers' | 'body' | 'text' | 'arrayBuffer'>;

export interface HttpRequestOptions {
  signal: AbortSignal;
  headers?: Record<string, string>;
}

export interface DownloadRequest {
  url: string;
  /** A FileSystem path. An existing file is replaced; a failed download can leave a partial file. */
  destinationPath: string;
  signal: AbortSignal;
  onProgress(bytesWritten: number): void;
}

export interface HttpClient {
  /** A GET request with the semantics of the Fetch API. */
  fetch(url: string, options: HttpRequestOptions): Promise<HttpResponse>;
  /** Streams a response body to a file. Rejects on a network error, a non-2xx status or an abort. */
  downloadFile(request: DownloadRequest): Promise<void>;
}
