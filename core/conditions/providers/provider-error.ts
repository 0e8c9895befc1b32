/** `invalid` covers a response that is oversized, truncated, empty or in the wrong format. */
export type ProviderFailureReason = 'timeout' | 'unreachable' | 'refused' | 'invalid';

export class ProviderError extends Error {
  override name = 'ProviderError';

  constructor(
    readonly reason: ProviderFailureReason,
    message: string,
    readonly httpStatus: number | null = null,
  ) {
    super(message);
  }
}

const EXCERPT_LENGTH = 80;

export function createFormatError(expectedFormat: string, body: string): ProviderError {
  const excerpt = JSON.stringify(body.slice(0, EXCERPT_LENGTH));
  return new ProviderError('invalid', `Response body: expected ${expectedFormat}, got ${excerpt}`);
}

/** True when the server responded, but with an error status or an invalid body. */
export function isResponseError(error: unknown): boolean {
  return error instanceof ProviderError && (error.reason === 'refused' || error.reason === 'invalid');
}

/** True when the error concerns one resource only, so that requests for others can still succeed. */
export function isMissingResource(error: unknown): boolean {
  return error instanceof ProviderError && (error.httpStatus === 404 || error.reason === 'invalid');
}
