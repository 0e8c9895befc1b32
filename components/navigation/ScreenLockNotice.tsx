import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ThemedText } from '@/components/ui/ThemedText';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TARGET_SIZE, SPACING } from '@/constants/theme';
import { usePermission } from '@/hooks/use-location';
import { useServices } from '@/hooks/use-services';
import { useStrings } from '@/hooks/use-strings';

/** Shown while a missing permission would pause guidance with the screen locked. */
export function ScreenLockNotice({ onDismiss }: { onDismiss(): void }): ReactElement | null {
  const { location, permissions } = useServices();
  const { common, navigation } = useStrings();
  const strings = navigation.screenLock;
  const hasLocation = usePermission('foregroundLocation') === 'granted';
  const hasBackgroundLocation = usePermission('backgroundLocation') === 'granted';
  const hasNotifications = usePermission('notifications') === 'granted';
  const [dialog, setDialog] = useState<'rationale' | 'denied' | null>(null);
  if (!hasLocation || (hasBackgroundLocation && hasNotifications)) return null;

  async function requestPermissions(): Promise<void> {
    setDialog(null);
    const isGranted =
      (await location.requestPermission('notifications')) === 'granted' &&
      (await location.requestPermission('backgroundLocation')) === 'granted';
    if (!isGranted) setDialog('denied');
  }

  function openSettings(): void {
    setDialog(null);
    void permissions.openSystemSettings();
  }

  return (
    <Card isFloating style={styles.card}>
      <Touchable onPress={() => setDialog('rationale')} style={styles.target}>
        <Icon name="cellphone-lock" size={20} color="warning" />
        <ThemedText variant="detail" maxFontSizeMultiplier={1.3} style={styles.message}>
          {strings.title}
        </ThemedText>
        <ThemedText variant="detailStrong" color="tint" maxFontSizeMultiplier={1.3}>
          {strings.change}
        </ThemedText>
      </Touchable>
      <IconButton icon="close" label={common.close} color="textMuted" onPress={onDismiss} />
      {dialog && (
        <ConfirmDialog
          title={strings.title}
          message={`${strings.rationale} ${common.locationPrivacy}`}
          confirmLabel={dialog === 'denied' ? common.openSettings : strings.allow}
          onConfirm={dialog === 'denied' ? openSettings : requestPermissions}
          onCancel={() => setDialog(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0, gap: 0 },
  target: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  message: { flex: 1 },
});
