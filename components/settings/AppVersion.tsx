import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ThemedText } from '@/components/ui/ThemedText';
import { useStrings } from '@/hooks/use-strings';
import { APP_NAME } from '@/locales/settings';
import packageJson from '@/package.json';

export function AppVersion(): ReactElement {
  const { settings } = useStrings();
  return (
    <ThemedText variant="caption" color="textMuted" style={styles.text}>
      {APP_NAME} · {settings.version(packageJson.version)}
    </ThemedText>
  );
}

const styles = StyleSheet.create({ text: { textAlign: 'center' } });
