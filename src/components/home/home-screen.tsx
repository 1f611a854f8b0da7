import LogOut from 'lucide-react-native/icons/log-out';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { usePhoneServices, useServices } from '@/hooks/use-services';

import { SignInBanner } from '../auth/sign-in-banner';
import { SignOutSheet } from '../auth/sign-out-sheet';
import { Screen } from '../common/screen';
import { IconButton } from '../ui/button';
import { EmergencyButton } from './emergency-button';
import { OpenIncidentBanner } from './open-incident-banner';
import { StatusCard } from './status-card';

const COMPACT_MAX_HEIGHT = 740;

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const { session, calls } = useServices();
  const { delivery } = usePhoneServices();
  const isCompact = useWindowDimensions().height <= COMPACT_MAX_HEIGHT;
  const [isSigningOut, setIsSigningOut] = useState(false);

  return (
    <Screen
      title={t('common.appName')}
      onRefresh={session.refreshAccount}
      headerAction={
        <IconButton
          icon={LogOut}
          label={t('auth.signOut.action')}
          onPress={() => setIsSigningOut(true)}
        />
      }
    >
      {/* The fixed height keeps the Emergency button in one position in every state. */}
      <View className="h-48">
        <ScrollView
          nestedScrollEnabled
          alwaysBounceVertical={false}
          contentContainerClassName="gap-2"
        >
          <OpenIncidentBanner />
          <SignInBanner />
          <StatusCard />
        </ScrollView>
      </View>
      <EmergencyButton
        size={isCompact ? 184 : 212}
        onActivate={() => calls.callCentre(delivery.reportEmergency())}
      />
      {isSigningOut ? <SignOutSheet onClose={() => setIsSigningOut(false)} /> : null}
    </Screen>
  );
}
