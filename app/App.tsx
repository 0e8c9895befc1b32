import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useEffect, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import boldFont from '@/assets/fonts/SourceSans3-Bold.ttf';
import regularFont from '@/assets/fonts/SourceSans3-Regular.ttf';
import semiBoldFont from '@/assets/fonts/SourceSans3-SemiBold.ttf';
import { RecoveryBoundary } from '@/components/emergency/RecoveryBoundary';
import { ToastProvider } from '@/components/ui/ToastProvider';
import { FONTS } from '@/constants/theme';
import type { Services } from '@/core/services';
import { MapRenderersContext, type MapRenderers } from '@/hooks/use-map-renderers';
import { ServicesContext } from '@/hooks/use-services';
import { LanguageProvider } from './LanguageProvider';
import { RootNavigator } from './RootNavigator';
import { ThemeProvider } from './ThemeProvider';

const FONT_ASSETS = {
  ...MaterialCommunityIcons.font,
  [FONTS.regular]: regularFont,
  [FONTS.semiBold]: semiBoldFont,
  [FONTS.bold]: boldFont,
};

/** Queries read local data, so they run offline and stay fresh until they are invalidated. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: Infinity,
        gcTime: 0,
        structuralSharing: false,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

interface AppProps {
  services: Services;
  mapRenderers: MapRenderers;
}

export function App({ services, mapRenderers }: AppProps): ReactElement | null {
  const [queryClient] = useState(createQueryClient);
  const [isRestored, setIsRestored] = useState(false);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isReady = isRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void services.restored.then(() => setIsRestored(true));
  }, [services]);

  useEffect(() => {
    if (isReady) services.device.hideSplashScreen();
  }, [isReady, services]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <MapRenderersContext value={mapRenderers}>
            <QueryClientProvider client={queryClient}>
              <LanguageProvider>
                <ThemeProvider>
                  <ToastProvider>
                    <RecoveryBoundary>
                      <RootNavigator />
                    </RecoveryBoundary>
                  </ToastProvider>
                </ThemeProvider>
              </LanguageProvider>
            </QueryClientProvider>
          </MapRenderersContext>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
