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

/** True when the error concerns one resource only, so that requests for others can still succeed. */
export function isMissingResource(error: unknown): boolean {
  return error instanceof ProviderError && (error.httpStatus === 404 || error.reason === 'invalid');
}
