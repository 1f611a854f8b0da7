import { router } from 'expo-router';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenIncidentId } from '@/hooks/use-own-incidents';

import { Banner } from '../common/banner';

export function OpenIncidentBanner(): ReactNode {
  const { t } = useTranslation();
  const incidentId = useOpenIncidentId();
  return incidentId ? (
    <Banner
      tone="error"
      icon={Siren}
      message={t('home.openIncident.message')}
      action={{
        label: t('home.openIncident.action'),
        onPress: () => router.push(`/incident/${incidentId}`),
      }}
    />
  ) : null;
}
