import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { ConsoleHeader } from '@/components/console/console-header';
import { useStoreState } from '@/hooks/use-store-state';

export default function ConsoleLayout(): ReactNode {
  const role = useStoreState('session', ({ user }) => user?.role);
  return (
    <>
      <ConsoleHeader />
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={role === 'agent'}>
          <Stack.Screen name="(queue)" />
        </Stack.Protected>
        <Stack.Protected guard={role === 'claimsHandler'}>
          <Stack.Screen name="claims" />
        </Stack.Protected>
      </Stack>
    </>
  );
}
