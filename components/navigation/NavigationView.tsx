import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmergencyButton } from '@/components/emergency/EmergencyButton';
import { SampleMapLabel } from '@/components/map/SampleMapLabel';
import { RecordButton } from '@/components/tracks/RecordButton';
import { RecordingPanel } from '@/components/tracks/RecordingPanel';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { MapButton } from '@/components/ui/MapButton';
import { MAP_CONTROL } from '@/constants/theme';
import { useBackButton } from '@/hooks/use-back-button';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import { useIsLowPower, useNavigatorState } from '@/hooks/use-navigator';
import { useRecorderState } from '@/hooks/use-recorder';
import { useServices } from '@/hooks/use-services';
import { useStrings } from '@/hooks/use-strings';
import { ArrivalCard } from './ArrivalCard';
import { CameraButton } from './CameraButton';
import { HazardBanners } from './HazardBanners';
import { LowPowerView } from './LowPowerView';
import { ManeuverArrow } from './ManeuverArrow';
import { NavigationNotices } from './NavigationNotices';
import { ScreenLockNotice } from './ScreenLockNotice';
import { Speedometer } from './Speedometer';
import { TripPanel } from './TripPanel';
import { TurnBanner } from './TurnBanner';

/** Replaces the map's controls and the tab bar. It does not re-render on a fix: its children select their own values. */
export function NavigationView(): ReactElement {
  const { endNavigation, setLowPower } = useServices().navigator;
  const strings = useStrings().navigation;
  const insets = useSafeAreaInsets();
  const isLowPower = useIsLowPower();
  const arrivedTrip = useNavigatorState((state) => (state.status === 'arrived' ? state.trip : null));
  const isRecording = useRecorderState((state) => state.recording !== null);
  // Above the recording panel, a column of buttons would cover the hazard banner.
  const isCompact = useIsShortWindow() && isRecording;
  const groupStyle = [styles.controlGroup, isCompact && styles.compactControlGroup];
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);
  const [isLockNoticeDismissed, setIsLockNoticeDismissed] = useState(false);

  useBackButton(() => {
    if (arrivedTrip) endNavigation();
    else if (isLowPower) setLowPower(false);
    else setIsConfirmingEnd(true);
  });

  if (isLowPower) return <LowPowerView />;
  return (
    <View style={[styles.container, insets]}>
      <View style={styles.banners}>
        {!arrivedTrip && (
          <>
            <ManeuverArrow />
            <TurnBanner />
            <HazardBanners />
            <NavigationNotices />
            {!isLockNoticeDismissed && <ScreenLockNotice onDismiss={() => setIsLockNoticeDismissed(true)} />}
          </>
        )}
        <SampleMapLabel />
      </View>
      <View style={styles.controls}>
        <View style={groupStyle}>
          {!arrivedTrip && (
            <>
              <CameraButton />
              <Speedometer />
            </>
          )}
        </View>
        <View style={groupStyle}>
          {!arrivedTrip && (
            <MapButton icon="battery-50" label={strings.lowPower} onPress={() => setLowPower(true)} />
          )}
          {!isCompact && <RecordButton />}
          <EmergencyButton />
        </View>
      </View>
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
  controls: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  controlGroup: { gap: MAP_CONTROL.gap, pointerEvents: 'box-none' },
  compactControlGroup: { flexDirection: 'row', alignItems: 'flex-end' },
});
