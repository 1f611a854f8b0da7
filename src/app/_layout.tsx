import { OverlayProvider } from '@gluestack-ui/core/overlay/creator';
import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CallScreen } from '@/components/call/call-screen';
import { CrashAlert } from '@/components/crash-alert/crash-alert';
import { NavigationTheme } from '@/components/ui/theme-provider';
import { useFullScreenCall } from '@/hooks/use-full-screen-call';
import { useServices } from '@/hooks/use-services';
import { useStoreState } from '@/hooks/use-store-state';
import { isCountingDown } from '@/lib/incidents/queued-incident';
import { isDriver, isStaff } from '@/lib/roles';
import { isOnboardingActive } from '@/stores/onboarding';

export { ErrorBoundary } from '@/components/common/error-boundary';

export default function RootLayout(): ReactNode {
  const isPhone = useServices().phone !== null;
  const user = useStoreState('session', (state) => state.user);
  const needsSignIn = useStoreState('session', (state) => state.needsSignIn);
  const isOnboarding = useStoreState('onboarding', isOnboardingActive);
  const countdownEntry = useStoreState('uploadQueue', ({ entries }) =>
    entries.find(isCountingDown),
  );
  const call = useFullScreenCall();

  return (
    <NavigationTheme>
      <View aria-hidden={countdownEntry !== undefined || call !== null} className="z-0 flex-1">
        <OverlayProvider>
          <Stack screenOptions={{ headerShown: false }}>
            <Stack.Protected guard={isDriver(user) && isPhone && !isOnboarding}>
              <Stack.Screen name="(driver)" />
            </Stack.Protected>
            <Stack.Protected guard={isDriver(user) && isPhone && isOnboarding}>
              <Stack.Screen name="(onboarding)" />
            </Stack.Protected>
            <Stack.Protected guard={isDriver(user) && !isPhone}>
              <Stack.Screen name="phone-required" />
            </Stack.Protected>
            <Stack.Protected guard={isStaff(user)}>
              <Stack.Screen name="console" />
            </Stack.Protected>
            <Stack.Protected guard={user === null || needsSignIn}>
              <Stack.Screen name="(auth)" />
            </Stack.Protected>
          </Stack>
        </OverlayProvider>
      </View>
      {/* iOS stacks overlays in mount order, so a later call would cover the crash alert. */}
      {call && !countdownEntry ? <CallScreen call={call} /> : null}
      {countdownEntry ? <CrashAlert entry={countdownEntry} /> : null}
    </NavigationTheme>
  );
}
