import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { FLOATING_SHADOW } from '@/constants/theme';
import { useGuidance, useSignalStatus } from '@/hooks/use-navigator';
import { useServices } from '@/hooks/use-services';
import { useStrings } from '@/hooks/use-strings';

const REROUTE_NOTICE_DURATION_MS = 15_000;

/** The outcome of a recent re-route, or the settings button while location is off. */
export function NavigationNotices(): ReactElement | null {
  const { permissions } = useServices();
  const { common, navigation: strings } = useStrings();
  const signalStatus = useSignalStatus();
  const reroute = useGuidance(({ lastReroute, fix }) =>
    lastReroute && fix && fix.timeMs - lastReroute.origin.timeMs < REROUTE_NOTICE_DURATION_MS
      ? lastReroute
      : null,
  );
  const isOffRoute = useGuidance(({ offRoute }) => offRoute !== null);

  if (signalStatus === 'locationOff')
    return (
      <Button label={common.openSettings} onPress={permissions.openSystemSettings} style={FLOATING_SHADOW} />
    );
  if (!reroute || signalStatus !== 'available') return null;
  if (!reroute.isFound)
    return <Notice tone="warning" message={strings.rerouteFailed} style={FLOATING_SHADOW} />;
  // Far from every way, the new route does not start at the position.
  if (reroute.reason === 'offRoute' && isOffRoute) return null;
  return (
    <Notice
      tone={reroute.reason === 'roadStatus' ? 'warning' : 'info'}
      icon="directions-fork"
      message={strings.rerouted[reroute.reason]}
      style={FLOATING_SHADOW}
    />
  );
}
