import { StatusBar } from 'expo-status-bar';
import { useDeferredValue, useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { LOW_POWER_THEME, THEMES } from '@/constants/theme';
import { useMapTheme } from '@/hooks/use-map-theme';
import { useIsLowPower } from '@/hooks/use-navigator';
import { useServices } from '@/hooks/use-services';
import { ThemeContext } from '@/hooks/use-theme';

/** The whole app follows the map's theme. */
export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const { device } = useServices();
  // A change renders every mounted screen. Deferring it lets React do that in slices.
  const mapTheme = useDeferredValue(useMapTheme());
  const windowTheme = useIsLowPower() ? LOW_POWER_THEME : THEMES[mapTheme];

  useEffect(() => {
    device.setWindowTheme({
      backgroundColor: windowTheme.colors.background,
      isDark: windowTheme.name === 'night',
    });
  }, [device, windowTheme]);

  return (
    <ThemeContext value={THEMES[mapTheme]}>
      <StatusBar style={mapTheme === 'night' ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
