import { router, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import Activity from 'lucide-react-native/icons/activity';
import Ambulance from 'lucide-react-native/icons/ambulance';
import Headset from 'lucide-react-native/icons/headset';
import ShieldPlus from 'lucide-react-native/icons/shield-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../ui/button';
import { Icon, IconTile } from '../ui/icon';
import { Text } from '../ui/text';
import { WelcomeIllustration } from './welcome-illustration';

const COLUMN_CLASSES = 'w-full max-w-xl self-center px-5';

const FEATURES = [
  { name: 'detection', icon: Activity },
  { name: 'call', icon: Headset },
  { name: 'dispatch', icon: Ambulance },
] as const;

function WelcomeHeader(): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="grow-[3] bg-brand">
      <View className={`flex-row flex-wrap items-center gap-2 pt-4 ${COLUMN_CLASSES}`}>
        <Icon icon={ShieldPlus} color="brand-accent" size={28} />
        <Text variant="heading" weight="bold" color="white" className="grow">
          {t('common.appName')}
        </Text>
        <Text variant="caption" weight="medium" color="brand-muted">
          {t('onboarding.welcome.tagline')}
        </Text>
      </View>
      <View className="min-h-40 grow">
        <WelcomeIllustration />
      </View>
    </View>
  );
}

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    <View className="flex-1 bg-background">
      {isFocused ? <StatusBar style="light" /> : null}
      <View className="bg-brand" style={{ height: top }} />
      <ScrollView bounces={false} contentContainerClassName="grow">
        <WelcomeHeader />
        <View
          className={`grow justify-between gap-4 pt-6 ${COLUMN_CLASSES}`}
          style={{ paddingBottom: bottom + 16 }}
        >
          <Text role="heading" variant="title">
            {t('onboarding.welcome.title')}
          </Text>
          {FEATURES.map(({ name, icon }) => (
            <View key={name} className="flex-row items-center gap-3">
              <IconTile icon={icon} />
              <View className="flex-1">
                <Text weight="semibold">{t(`onboarding.welcome.features.${name}.title`)}</Text>
                <Text variant="caption" color="muted">
                  {t(`onboarding.welcome.features.${name}.message`)}
                </Text>
              </View>
            </View>
          ))}
          <Button
            label={t('onboarding.welcome.action')}
            onPress={() => router.navigate('/sign-in')}
            className="mt-2"
          />
        </View>
      </ScrollView>
    </View>
  );
}
