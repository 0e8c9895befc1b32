import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactElement } from 'react';
import { THEMES } from '@/constants/theme';
import { useMapTheme } from '@/hooks/use-map-theme';
import { ThemeContext } from '@/hooks/use-theme';

/** The whole app follows the map's theme. */
export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const mapTheme = useMapTheme();
  return (
    <ThemeContext value={THEMES[mapTheme]}>
      <StatusBar style={mapTheme === 'night' ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
