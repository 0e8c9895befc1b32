import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { NameDialog } from '@/components/ui/NameDialog';
import type { PlannedRoute } from '@/core/planner/plan-route';
import { savePlan } from '@/core/plans/plan-repository';
import { createPlanDraft, type PlanDraft } from '@/core/plans/route-plan';
import { useInstalledPackage } from '@/hooks/use-installed-package';
import { usePlannerState } from '@/hooks/use-planner';
import { useRouteProfile } from '@/hooks/use-route-profile';
import { useServices } from '@/hooks/use-services';
import { useShareGpx } from '@/hooks/use-share-gpx';
import { useStrings } from '@/hooks/use-strings';
import { useToast } from '@/hooks/use-toast';

interface PlanActionsProps {
  plannedRoute: PlannedRoute;
  planName: string;
}

export function PlanActions({ plannedRoute, planName }: PlanActionsProps): ReactElement {
  const services = useServices();
  const { common, planner: strings } = useStrings();
  const showToast = useToast();
  const { sharePlan, isSharing } = useShareGpx();
  const { data: profile = null, isPending } = useRouteProfile(plannedRoute);
  const isSample = useInstalledPackage('base')?.entry.isSample ?? false;
  const isDisabled = usePlannerState((state) => state.isComputing) || isPending;
  const [isNaming, setIsNaming] = useState(false);

  function createDraft(name: string): PlanDraft {
    return createPlanDraft({ ...plannedRoute, name, profile, isSample });
  }

  async function saveNamedPlan(name: string): Promise<void> {
    await savePlan(services, createDraft(name));
    setIsNaming(false);
    showToast(strings.planSaved);
  }

  return (
    <>
      <ButtonRow>
        <Button
          label={strings.savePlan}
          icon="bookmark-plus-outline"
          variant="outlined"
          isDisabled={isDisabled}
          onPress={() => setIsNaming(true)}
        />
        <Button
          label={common.shareGpx}
          icon="share-variant"
          variant="outlined"
          isDisabled={isDisabled}
          isBusy={isSharing}
          onPress={() => sharePlan(createDraft(planName))}
        />
      </ButtonRow>
      {isNaming && (
        <NameDialog
          title={strings.savePlan}
          initialName={planName}
          onSave={saveNamedPlan}
          onCancel={() => setIsNaming(false)}
        />
      )}
    </>
  );
}
