import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ServicesContext } from '@/hooks/use-services';
import type { Services } from '@/services';

import { ThemeProvider } from '../ui/theme-provider';

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

export function AppProviders({ services, children }: AppProvidersProps): ReactNode {
  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={services.i18n}>
        <QueryClientProvider client={services.queryClient}>
          <SafeAreaProvider>
            <KeyboardProvider>
              <ThemeProvider>{children}</ThemeProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </QueryClientProvider>
      </I18nextProvider>
    </ServicesContext>
  );
}
