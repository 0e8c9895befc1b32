import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button, type ButtonAction } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { RADIUS } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useIsNavigating } from '@/hooks/use-navigator';
import { useServices } from '@/hooks/use-services';
import { useStrings } from '@/hooks/use-strings';
import { useTheme } from '@/hooks/use-theme';
import { useToast } from '@/hooks/use-toast';
import { StopRecordingDialog } from './StopRecordingDialog';

/** The window width, at the default text size, from which both buttons fit with their labels. */
const MIN_LABELLED_WIDTH = 375;

interface RecordingControlsProps {
  isPaused: boolean;
  isCompact: boolean;
}

/** Pause or Resume, and Stop. Stop pauses while the track is named, and Cancel undoes that. */
export const RecordingControls = memo(function RecordingControls({
  isPaused,
  isCompact,
}: RecordingControlsProps): ReactElement {
  const { recorder } = useServices();
  const strings = useStrings().tracks.recording;
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const isNavigating = useIsNavigating();
  const showToast = useToast();
  const { width, fontScale } = useWindowDimensions();
  const [stopRequest, setStopRequest] = useState<{ wasPaused: boolean } | null>(null);

  function requestStop(): void {
    setStopRequest({ wasPaused: isPaused });
    void recorder.pauseRecording();
  }

  function cancelStop(): void {
    if (!stopRequest?.wasPaused) void recorder.resumeRecording();
    setStopRequest(null);
  }

  function handleSaved(): void {
    // A driver keeps the turn banner in view.
    if (isNavigating) showToast(strings.savedToast);
    else navigation.navigate('Tabs', { screen: 'Tracks' });
  }

  const toggle: Required<ButtonAction> = isPaused
    ? { label: strings.resume, icon: 'play', onPress: recorder.resumeRecording }
    : { label: strings.pause, icon: 'pause', onPress: recorder.pauseRecording };
  const stop: Required<ButtonAction> = { label: strings.stop, icon: 'stop', onPress: requestStop };

  return (
    <>
      {isCompact || width / fontScale < MIN_LABELLED_WIDTH ? (
        <>
          <View style={[styles.disc, { backgroundColor: colors.tintFill }]}>
            <IconButton {...toggle} color="tint" />
          </View>
          <View style={[styles.disc, { backgroundColor: colors.tintSolid }]}>
            <IconButton {...stop} color="onTint" />
          </View>
        </>
      ) : (
        <>
          <Button {...toggle} variant="outlined" style={styles.button} />
          <Button {...stop} style={styles.button} />
        </>
      )}
      {stopRequest && <StopRecordingDialog onCancel={cancelStop} onSaved={handleSaved} />}
    </>
  );
});

const styles = StyleSheet.create({
  disc: { borderRadius: RADIUS.pill },
  button: { paddingLeft: 12, paddingRight: 16, gap: 4 },
});
