import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CodeScreen } from '@/components/auth/code-screen';
import { normalizeMobilePhone } from '@/lib/phone';

export default function VerifyRoute(): ReactNode {
  const phone = normalizeMobilePhone(String(useLocalSearchParams().phone));
  return phone ? <CodeScreen phone={phone} /> : <Redirect href="/sign-in" />;
}
