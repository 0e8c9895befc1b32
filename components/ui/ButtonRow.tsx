import { Children, createContext, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/theme';

export const IsInButtonRowContext = createContext(false);

/** Buttons share the width, and wrap when their labels do not fit. */
export function ButtonRow({ children }: PropsWithChildren): ReactElement {
  return (
    <View style={styles.row}>
      <IsInButtonRowContext value>
        {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
      </IsInButtonRowContext>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  cell: { flexGrow: 1, maxWidth: '100%' },
});
