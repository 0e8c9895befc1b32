import { useMutation } from '@tanstack/react-query';
import type { ShareRequest } from '@/core/adapters';
import { exportPlan } from '@/core/gpx/gpx-export';
import type { PlanDraft } from '@/core/plans/route-plan';
import { exportSavedItem, type SavedItemReference } from '@/core/tracks/saved-items';
import { useServices } from './use-services';
import { useStrings } from './use-strings';
import { useToast } from './use-toast';

interface GpxSharing {
  sharePlan(plan: PlanDraft): void;
  /** `onSettled` runs when the share sheet has closed, or after a failure. */
  shareSavedItem(item: SavedItemReference, onSettled?: () => void): void;
  isSharing: boolean;
}

/** Writes a GPX file and opens the share sheet. A failure is reported in a toast. */
export function useShareGpx(): GpxSharing {
  const services = useServices();
  const strings = useStrings();
  const showToast = useToast();
  const { mutate, isPending } = useMutation({
    mutationFn: async (exportFile: () => Promise<ShareRequest>) =>
      services.device.shareFile(await exportFile()),
    onError: () => showToast(strings.tracks.shareFailed),
  });
  return {
    sharePlan: (plan) => mutate(() => exportPlan(services, plan)),
    shareSavedItem: (item, onSettled) => mutate(() => exportSavedItem(services, item), { onSettled }),
    isSharing: isPending,
  };
}
