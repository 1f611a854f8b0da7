import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useServices } from '@/hooks/use-services';
import { useStoreState } from '@/hooks/use-store-state';

export default function AuthLayout(): ReactNode {
  const isPhone = useServices().phone !== null;
  const needsSignIn = useStoreState('session', (state) => state.needsSignIn);
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={isPhone && !needsSignIn}>
        <Stack.Screen name="welcome" />
      </Stack.Protected>
      <Stack.Screen name="sign-in" />
      <Stack.Screen name="verify" />
    </Stack>
  );
}
