export const FAILURE_REASONS = [
  'network',
  'captivePortal',
  'checksumMismatch',
  'insufficientSpace',
  'storage',
  'invalidPackage',
  'newerFormat',
] as const;

export type FailureReason = (typeof FAILURE_REASONS)[number];

/** A failure with a known cause. `reason` selects the message that the user reads. */
export class PackageError extends Error {
  constructor(
    readonly reason: FailureReason,
    message: string,
  ) {
    super(message);
    this.name = 'PackageError';
  }
}

/** Detects the HTML page that a captive portal serves in place of the requested file. */
export function isHtml(text: string): boolean {
  return /^\s*<(!doctype|!--|\?xml|html|head|body|meta|script)/i.test(text);
}
