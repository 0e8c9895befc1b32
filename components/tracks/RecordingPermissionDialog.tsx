import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ThemedText } from '@/components/ui/ThemedText';
import { SPACING } from '@/constants/theme';
import type { PermissionName } from '@/core/adapters';
import { useStrings } from '@/hooks/use-strings';

const PERMISSION_ICONS: Record<PermissionName, IconName> = {
  foregroundLocation: 'crosshairs-gps',
  backgroundLocation: 'cellphone-lock',
  notifications: 'bell-outline',
};

interface RecordingPermissionDialogProps {
  permissionNames: PermissionName[];
  /** Receives the permissions that the user agreed to be asked for. */
  onAccept(permissionNames: PermissionName[]): void;
  onCancel(): void;
}

/** The reasons for the system prompts that follow. Google Play requires this before background location. */
export function RecordingPermissionDialog({
  permissionNames,
  onAccept,
  onCancel,
}: RecordingPermissionDialogProps): ReactElement {
  const { common, tracks } = useStrings();
  const reasons: { icon: IconName; text: string }[] = [
    ...permissionNames.map((name) => ({
      icon: PERMISSION_ICONS[name],
      text: tracks.recording.permissionReasons[name],
    })),
    { icon: 'shield-lock-outline', text: common.locationPrivacy },
  ];
  return (
    <Dialog title={tracks.recording.permissionTitle} onCancel={onCancel}>
      {reasons.map(({ icon, text }) => (
        <View key={icon} style={styles.reason}>
          <Icon name={icon} color="tint" size={22} />
          <ThemedText variant="detail" style={styles.text}>
            {text}
          </ThemedText>
        </View>
      ))}
      <View style={styles.actions}>
        <Button label={tracks.recording.continue} onPress={() => onAccept(permissionNames)} />
        <Button label={tracks.recording.useScreenOnly} variant="outlined" onPress={() => onAccept([])} />
        <Button label={common.cancel} variant="text" onPress={onCancel} />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  reason: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1 },
  actions: { gap: SPACING.sm, marginTop: SPACING.xs, marginBottom: -SPACING.sm },
});
