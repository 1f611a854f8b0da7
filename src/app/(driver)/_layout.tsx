import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { MinimizedCallFrame } from '@/components/call/minimized-call-frame';
import { useIncidentNavigation } from '@/hooks/use-incident-navigation';
import { usePushNavigation } from '@/hooks/use-push-navigation';

// Also exported here, so that the crash alert in the root layout survives a failed screen.
export { ErrorBoundary } from '@/components/common/error-boundary';

export const unstable_settings = { anchor: '(tabs)' };

export default function DriverLayout(): ReactNode {
  usePushNavigation();
  useIncidentNavigation();
  return (
    <MinimizedCallFrame>
      <Stack screenOptions={{ headerShown: false }} />
    </MinimizedCallFrame>
  );
}
