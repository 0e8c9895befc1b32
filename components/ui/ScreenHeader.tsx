import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE, SPACING } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import { useStrings } from '@/hooks/use-strings';
import { IconButton } from './IconButton';
import { ThemedText } from './ThemedText';

interface ScreenHeaderProps {
  title: string;
  actions: ReactNode;
  hasBackButton: boolean;
}

export function ScreenHeader({ title, actions, hasBackButton }: ScreenHeaderProps): ReactElement {
  const strings = useStrings();
  const navigation = useAppNavigation();
  const isTitleInToolbar = useIsShortWindow() && hasBackButton;
  const heading = (
    <ThemedText
      role="heading"
      variant={isTitleInToolbar ? 'subtitle' : 'title'}
      numberOfLines={2}
      maxFontSizeMultiplier={1.3}
      style={styles.fill}
    >
      {title}
    </ThemedText>
  );

  return (
    <>
      {hasBackButton && (
        <View style={[styles.toolbar, !isTitleInToolbar && styles.tallToolbar]}>
          <IconButton icon="arrow-left" label={strings.common.back} onPress={navigation.goBack} />
          {isTitleInToolbar ? heading : <View style={styles.fill} />}
          {actions}
        </View>
      )}
      {!isTitleInToolbar && (
        <View style={[styles.titleRow, !hasBackButton && styles.tabTitleRow]}>
          {heading}
          {!hasBackButton && actions}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  toolbar: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.xs },
  tallToolbar: { paddingVertical: SPACING.xs },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  tabTitleRow: { marginTop: SPACING.md, minHeight: MIN_TARGET_SIZE + SPACING.sm },
});
