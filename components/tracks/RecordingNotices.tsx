import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { LocationOffNotice } from '@/components/map/LocationOffNotice';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { ThemedText } from '@/components/ui/ThemedText';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/constants/theme';
import type { Recording } from '@/core/tracks/recording';
import { getBackgroundLimitation } from '@/core/tracks/recording-warnings';
import { usePermission } from '@/hooks/use-location';
import { useRecordingFault } from '@/hooks/use-recorder';
import { useServices } from '@/hooks/use-services';
import { useStrings } from '@/hooks/use-strings';
import { useTheme } from '@/hooks/use-theme';

interface RecordingNoticesProps {
  recording: Recording;
  nowMs: number;
  isCompact: boolean;
}

/** The most serious of the recording's current problems. */
export function RecordingNotices({
  recording,
  nowMs,
  isCompact,
}: RecordingNoticesProps): ReactElement | null {
  const { location, permissions } = useServices();
  const strings = useStrings().tracks.recording;
  const { colors } = useTheme();
  const fault = useRecordingFault();
  const isLocationOff = usePermission('foregroundLocation') !== 'granted';
  const limitation = useStore(location.store, (state) => getBackgroundLimitation(recording, state, nowMs));

  if (fault === 'writeFailed') return <Notice tone="danger" message={strings.writeFailed} />;
  if (isLocationOff) return <LocationOffNotice />;
  if (fault === 'noFix') return <Notice tone="warning" icon="crosshairs-question" message={strings.noFix} />;
  if (!limitation) return null;

  async function resolveLimitation(): Promise<void> {
    const isPermission = limitation === 'backgroundLocation' || limitation === 'notifications';
    const isResolved = isPermission && (await location.requestPermission(limitation)) === 'granted';
    if (!isResolved) await permissions.openSystemSettings();
  }

  return (
    <Touchable
      onPress={resolveLimitation}
      style={[styles.limitation, { backgroundColor: colors.warningFill }]}
    >
      <Icon name="cellphone-lock" size={20} color="warning" />
      <View style={styles.text}>
        <ThemedText variant="detailStrong" maxFontSizeMultiplier={1.3}>
          {strings.screenOnOnly}
        </ThemedText>
        {!isCompact && (
          <ThemedText variant="caption" maxFontSizeMultiplier={1.3}>
            {strings.limitations[limitation]}
          </ThemedText>
        )}
      </View>
      <Icon name="chevron-right" size={20} color="warning" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  limitation: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.md,
  },
  text: { flex: 1 },
});
