import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Notice } from '@/components/ui/Notice';
import { SPACING } from '@/constants/theme';
import { useIsTabScreen } from '@/hooks/use-is-tab-screen';
import { useFix } from '@/hooks/use-location';
import { useServices } from '@/hooks/use-services';
import { useStrings } from '@/hooks/use-strings';
import { useTheme } from '@/hooks/use-theme';
import { CallButton } from './CallButton';
import { PositionCard } from './PositionCard';

function RecoveryView({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { colors } = useTheme();
  const { common, emergency } = useStrings();
  const { location } = useServices();
  const fix = useFix();
  const isTab = useIsTabScreen();
  // The outermost boundary has no navigator, so this cannot depend on screen focus.
  useEffect(() => location.subscribe({}), [location]);

  return (
    <SafeAreaView
      edges={isTab ? ['top', 'left', 'right'] : undefined}
      style={[styles.view, { backgroundColor: colors.background }]}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <Notice
          tone="warning"
          title={emergency.recoveryTitle}
          message={emergency.recoveryHint}
          action={{ label: common.retry, onPress: resetErrorBoundary }}
        />
        {fix && <PositionCard fix={fix} />}
      </ScrollView>
      <CallButton />
    </SafeAreaView>
  );
}

/** Replaces a subtree that has thrown. Services run outside React, so recording and navigation continue. */
export function RecoveryBoundary({ children }: PropsWithChildren): ReactElement {
  const { mapController } = useServices();
  // A detail sheet that has thrown would throw again on each retry.
  return (
    <ErrorBoundary FallbackComponent={RecoveryView} onReset={mapController.closeSheet}>
      {children}
    </ErrorBoundary>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1, padding: SPACING.lg, gap: SPACING.md },
  content: { gap: SPACING.lg },
});
