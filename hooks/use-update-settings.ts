import type { Settings } from '@/core/settings/settings';
import { useServices } from './use-services';
import { useStrings } from './use-strings';
import { useToast } from './use-toast';

/** Applies changes immediately and reports a failure to store them. */
export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const { settings } = useServices();
  const strings = useStrings();
  const showToast = useToast();
  return (changes) => void settings.updateSettings(changes).catch(() => showToast(strings.common.saveFailed));
}
