import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { SplitRow } from '@/components/ui/SplitRow';
import { ThemedText } from '@/components/ui/ThemedText';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TARGET_SIZE, SPACING } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useMapPackage } from '@/hooks/use-map-package';
import { useSetting } from '@/hooks/use-settings';
import { useStrings } from '@/hooks/use-strings';
import { useUpdateSettings } from '@/hooks/use-update-settings';

/** Asks for acceptance, and renders nothing once the download has started. */
export function DisclaimerCard(): ReactElement | null {
  const { disclaimer } = useStrings().settings;
  const navigation = useAppNavigation();
  const updateSettings = useUpdateSettings();
  const isAccepted = useSetting('disclaimerAccepted');
  const { downloadStatus } = useMapPackage('base');
  if (isAccepted && downloadStatus) return null;

  return (
    <Card style={styles.card}>
      <ThemedText role="heading" variant="bodyStrong">
        {disclaimer.headline}
      </ThemedText>
      <ThemedText variant="detail" color="textMuted">
        {disclaimer.summary}
      </ThemedText>
      <SplitRow>
        <Touchable
          role="checkbox"
          aria-label={disclaimer.accept}
          aria-checked={isAccepted}
          onPress={() => updateSettings({ disclaimerAccepted: !isAccepted })}
          style={[styles.target, styles.checkbox]}
        >
          <Icon name={isAccepted ? 'checkbox-marked' : 'checkbox-blank-outline'} size={28} color="tint" />
          <ThemedText variant="bodyStrong">{disclaimer.accept}</ThemedText>
        </Touchable>
        <Touchable onPress={() => navigation.navigate('Disclaimer')} style={styles.target}>
          <ThemedText variant="detailStrong" color="tint">
            {disclaimer.readMore}
          </ThemedText>
        </Touchable>
      </SplitRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingBottom: SPACING.xs },
  target: { minHeight: MIN_TARGET_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  checkbox: { flexGrow: 1, marginLeft: -3 },
});
