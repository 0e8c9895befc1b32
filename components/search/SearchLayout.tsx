import { useRef, type PropsWithChildren, type ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet, View, type TextInput } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';
import { SPACING } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useStrings } from '@/hooks/use-strings';
import { useTheme } from '@/hooks/use-theme';

interface SearchLayoutProps extends PropsWithChildren {
  label: string;
  query: string;
  onChangeQuery(query: string): void;
  onSubmit(): void;
}

/** A back button and the search field, above content that stays clear of the keyboard. */
export function SearchLayout({
  label,
  query,
  onChangeQuery,
  onSubmit,
  children,
}: SearchLayoutProps): ReactElement {
  const { colors } = useTheme();
  const { common, search } = useStrings();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const inputRef = useRef<TextInput>(null);
  const safeArea = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right };

  function clearQuery(): void {
    onChangeQuery('');
    inputRef.current?.focus();
  }

  return (
    // Android draws edge to edge and no longer resizes the window, so both platforms need the padding.
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, safeArea, { backgroundColor: colors.background }]}
    >
      <View style={styles.header}>
        <IconButton icon="arrow-left" label={common.back} onPress={navigation.goBack} />
        <View style={styles.fill}>
          <TextField
            ref={inputRef}
            label={label}
            placeholder={isLargeText ? search.shortPlaceholder : label}
            icon="magnify"
            value={query}
            onChangeText={onChangeQuery}
            onSubmitEditing={onSubmit}
            autoFocus
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            spellCheck={false}
            enterKeyHint="search"
            trailing={
              query !== '' && (
                <IconButton
                  icon="close-circle"
                  color="textMuted"
                  label={search.clearQuery}
                  onPress={clearQuery}
                />
              )
            }
          />
        </View>
      </View>
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.lg,
  },
});
