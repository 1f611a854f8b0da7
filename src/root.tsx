import '../global.css';

import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';

import { AppProviders } from '@/components/common/app-providers';
import type { Services } from '@/services';

const FONTS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };
const routeContext = require.context('./app');

void SplashScreen.preventAutoHideAsync();

interface RootProps {
  services: Services;
  /** Rendered above the app, inside its providers. */
  children?: ReactNode;
}

export function Root({ services, children }: RootProps): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  // A font that fails to load must not hide a crash alert.
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  return isReady ? (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
      {children}
    </AppProviders>
  ) : null;
}
