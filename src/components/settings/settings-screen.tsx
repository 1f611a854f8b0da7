import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { navigateBack, Screen } from '../common/screen';
import { Text } from '../ui/text';
import { AccountSection } from './account-section';
import { AppSection } from './app-section';
import { DetectionSection } from './detection-section';

/** Reads only what the phone stores, so it is the same offline. */
export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.title')} onBack={navigateBack}>
      <DetectionSection />
      <AppSection />
      <AccountSection />
      <Text variant="caption" color="muted" className="text-center">
        {t('settings.version', { version: Constants.expoConfig?.version })}
      </Text>
    </Screen>
  );
}
