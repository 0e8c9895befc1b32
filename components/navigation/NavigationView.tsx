import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SampleMapLabel } from '@/components/map/SampleMapLabel';
import { RecordingPanel } from '@/components/tracks/RecordingPanel';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { MAP_CONTROL } from '@/constants/theme';
import { getWarnedHazards } from '@/core/navigation/guidance';
import { useBackButton } from '@/hooks/use-back-button';
import { useFollowPadding } from '@/hooks/use-follow-padding';
import { useGuidance, useIsLowPower, useNavigatorState } from '@/hooks/use-navigator';
import { useServices } from '@/hooks/use-services';
import { useStrings } from '@/hooks/use-strings';
import { ArrivalCard } from './ArrivalCard';
import { HazardBanners } from './HazardBanners';
import { LowPowerView } from './LowPowerView';
import { ManeuverArrow } from './ManeuverArrow';
import { NavigationControls } from './NavigationControls';
import { NavigationNotices } from './NavigationNotices';
import { ScreenLockNotice } from './ScreenLockNotice';
import { TripPanel } from './TripPanel';
import { TurnBanner } from './TurnBanner';

/** Replaces the map's controls and the tab bar. It does not re-render on a fix: its children select their own values. */
export function NavigationView(): ReactElement {
  const { endNavigation, setLowPower } = useServices().navigator;
  const strings = useStrings().navigation;
  const insets = useSafeAreaInsets();
  const isLowPower = useIsLowPower();
  const arrivedTrip = useNavigatorState((state) => (state.status === 'arrived' ? state.trip : null));
  const hasHazardWarning = useGuidance((state) => getWarnedHazards(state).length > 0);
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);
  const [isLockNoticeDismissed, setIsLockNoticeDismissed] = useState(false);
  const { height } = useWindowDimensions();
  const [controlsY, setControlsY] = useState(height / 2);
  useFollowPadding(controlsY);

  function measureControlsY({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setControlsY(insets.top + layout.y + layout.height + MAP_CONTROL.gap);
  }

  useBackButton(() => {
    if (arrivedTrip) endNavigation();
    else if (isLowPower) setLowPower(false);
    else setIsConfirmingEnd(true);
  });

  if (isLowPower) return <LowPowerView />;
  return (
    <View style={[styles.container, insets]}>
      <View style={styles.banners} onLayout={measureControlsY}>
        {!arrivedTrip && (
          <>
            <ManeuverArrow />
            <TurnBanner />
            <HazardBanners />
            <NavigationNotices />
            {!isLockNoticeDismissed && !hasHazardWarning && (
              <ScreenLockNotice onDismiss={() => setIsLockNoticeDismissed(true)} />
            )}
          </>
        )}
        <SampleMapLabel />
      </View>
      <NavigationControls isGuiding={!arrivedTrip} controlsY={controlsY} />
      <RecordingPanel isCompact />
      {arrivedTrip ? <ArrivalCard trip={arrivedTrip} /> : <TripPanel />}
      {isConfirmingEnd && (
        <ConfirmDialog
          title={strings.endTitle}
          confirmLabel={strings.end}
          cancelLabel={strings.keepGoing}
          onConfirm={endNavigation}
          onCancel={() => setIsConfirmingEnd(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    padding: MAP_CONTROL.inset,
    gap: MAP_CONTROL.gap,
    pointerEvents: 'box-none',
  },
  banners: { flex: 1, gap: MAP_CONTROL.gap, pointerEvents: 'box-none' },
});
