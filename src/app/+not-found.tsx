import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { useStoreState } from '@/hooks/use-store-state';
import { isStaff } from '@/lib/roles';

export default function NotFoundRoute(): ReactNode {
  const user = useStoreState('session', (state) => state.user);
  if (!user) {
    return <Redirect href="/sign-in" />;
  }
  return <Redirect href={isStaff(user) ? '/console' : '/'} />;
}
