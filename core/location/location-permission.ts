import type { PermissionStatus } from '@/core/adapters';

/** Emergency and the position dot show any fix, however inaccurate. */
export function canReceiveFixes(status: PermissionStatus): boolean {
  return status === 'granted' || status === 'approximate';
}

/** Recording, navigation and routing from the position need precise fixes. */
export function isPreciseLocationRefused(status: PermissionStatus): boolean {
  return status === 'denied' || status === 'approximate';
}
