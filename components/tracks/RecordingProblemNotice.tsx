import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Dialog } from '@/components/ui/Dialog';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ThemedText } from '@/components/ui/ThemedText';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { useLocationOffText } from '@/hooks/use-location';
import type { RecordingProblem } from '@/hooks/use-recorder';
import { useServices } from '@/hooks/use-services';
import { useStrings } from '@/hooks/use-strings';
import { useTheme } from '@/hooks/use-theme';
import { useToast } from '@/hooks/use-toast';

const MAX_FONT_SCALE = 1.3;

const PROBLEM_ICONS: Record<RecordingProblem, IconName> = {
  writeFailed: 'alert-octagon-outline',
  locationOff: 'crosshairs-off',
  noFix: 'crosshairs-question',
  backgroundLocation: 'cellphone-lock',
  notifications: 'cellphone-lock',
  backgroundTask: 'cellphone-lock',
};

interface RecordingProblemNoticeProps {
  problem: RecordingProblem;
  /** Leaves the explanation to the dialog. */
  isCompact: boolean;
}

/** A row that names the problem, and opens a dialog with its explanation and its remedy. */
export function RecordingProblemNotice({ problem, isCompact }: RecordingProblemNoticeProps): ReactElement {
  const { location, permissions } = useServices();
  const { common, tracks } = useStrings();
  const { colors } = useTheme();
  const showToast = useToast();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const titles: Partial<Record<RecordingProblem, string>> = {
    ...tracks.recording.faultTitles,
    locationOff: useLocationOffText(),
  };
  const title = titles[problem] ?? tracks.recording.screenOnOnly;
  const explanation = tracks.recording.problems[problem];
  const color = problem === 'writeFailed' ? 'danger' : 'warning';
  const isSettingProblem = problem !== 'writeFailed' && problem !== 'noFix';
  const closeDialog = (): void => setIsDialogOpen(false);

  async function changeSetting(): Promise<void> {
    closeDialog();
    const isPermission = problem === 'backgroundLocation' || problem === 'notifications';
    const isResolved = isPermission && (await location.requestPermission(problem)) === 'granted';
    if (!isResolved) await permissions.openSystemSettings();
  }

  return (
    <>
      <Touchable
        aria-live="polite"
        onPress={() => setIsDialogOpen(true)}
        style={[styles.row, { backgroundColor: colors[`${color}Fill`] }]}
      >
        <Icon name={PROBLEM_ICONS[problem]} size={20} color={color} />
        <View style={styles.text}>
          <ThemedText variant="detailStrong" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {title}
          </ThemedText>
          {!isCompact && <ThemedText variant="caption">{explanation}</ThemedText>}
        </View>
        <Icon name="chevron-right" size={20} color={color} />
      </Touchable>
      {isDialogOpen && (
        <Dialog title={title} message={explanation} onCancel={closeDialog}>
          <ButtonRow>
            <Button label={common.close} variant="outlined" onPress={closeDialog} />
            {isSettingProblem && (
              <Button
                label={common.openSettings}
                onPress={() => changeSetting().catch(() => showToast(common.actionFailed))}
              />
            )}
          </ButtonRow>
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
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
