import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useServices } from '@/hooks/use-services';
import { useStrings } from '@/hooks/use-strings';

export const EMERGENCY_NUMBER = '112';

/** Depends on no fix, map, permission or network. */
export function CallButton(): ReactElement {
  const { device } = useServices();
  const { emergency } = useStrings();
  const [hasFailed, setHasFailed] = useState(false);
  return (
    <>
      {hasFailed && <Notice tone="danger" message={emergency.callFailed} />}
      <Button
        label={emergency.call}
        icon="phone"
        tone="danger"
        size="large"
        onPress={() => device.openDialler(EMERGENCY_NUMBER).catch(() => setHasFailed(true))}
      />
    </>
  );
}
