import Check from 'lucide-react-native/icons/check';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ScrollView, View } from 'react-native';

import { usePhoneServices } from '@/hooks/use-services';
import type { QueuedIncident } from '@/lib/incidents/queued-incident';

import { FullScreenOverlay } from '../common/full-screen-overlay';
import { Button } from '../ui/button';
import { Text } from '../ui/text';
import { CountdownRing } from './countdown-ring';

export function CrashAlert({ entry }: { entry: QueuedIncident }): ReactNode {
  const { t } = useTranslation();
  const { delivery } = usePhoneServices();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(
      `${t('crashAlert.title')} ${t('crashAlert.message')}`,
    );
  }, [t]);

  return (
    <FullScreenOverlay label={t('crashAlert.title')} className="z-20 bg-emergency">
      <ScrollView contentContainerClassName="grow items-center gap-3 pt-8">
        <Text role="heading" variant="title" color="white" className="text-center">
          {t('crashAlert.title')}
        </Text>
        <Text variant="lead" color="white" className="max-w-xs text-center">
          {t('crashAlert.message')}
        </Text>
        <View className="grow justify-center pb-5">
          <CountdownRing entry={entry} />
        </View>
      </ScrollView>
      <View className="gap-4">
        <Button
          label={t('crashAlert.help')}
          icon={PhoneCall}
          variant="onEmergency"
          size="large"
          onPress={() => delivery.respondToAlert(entry.id, 'help')}
        />
        <Button
          label={t('crashAlert.ok')}
          icon={Check}
          variant="onEmergencyOutline"
          size="large"
          onPress={() => delivery.respondToAlert(entry.id, 'ok')}
        />
      </View>
    </FullScreenOverlay>
  );
}
