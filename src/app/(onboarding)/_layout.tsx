import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

export { ErrorBoundary } from '@/components/common/error-boundary';

export const unstable_settings = { anchor: 'onboarding' };

export default function OnboardingLayout(): ReactNode {
  return <Stack screenOptions={{ headerShown: false }} />;
}
