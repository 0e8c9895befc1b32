import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { ThemedText } from '@/components/ui/ThemedText';
import { RADIUS } from '@/constants/theme';
import { useStrings } from '@/hooks/use-strings';
import { useSpeedText } from '@/hooks/use-trip-figures';

export function Speedometer(): ReactElement {
  const strings = useStrings().navigation;
  const speedText = useSpeedText();
  return (
    <Card
      isFloating
      accessible
      role="group"
      aria-label={`${strings.speed}: ${speedText} ${strings.speedUnit}`}
      style={styles.container}
    >
      <ThemedText variant="figure" maxFontSizeMultiplier={1.2} style={styles.speed}>
        {speedText}
      </ThemedText>
      <ThemedText variant="caption" color="textMuted" allowFontScaling={false}>
        {strings.speedUnit}
      </ThemedText>
    </Card>
  );
}

const styles = StyleSheet.create({
  container: {
    width: 72,
    height: 72,
    padding: 0,
    gap: 0,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  speed: { fontSize: 28, marginBottom: -3 },
});
