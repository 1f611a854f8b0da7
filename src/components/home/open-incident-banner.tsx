import { router } from 'expo-router';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../common/banner';

export function OpenIncidentBanner({ incidentId }: { incidentId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Banner
      tone="error"
      icon={Siren}
      message={t('home.openIncident.message')}
      action={{
        label: t('home.openIncident.action'),
        onPress: () => router.push(`/incident/${incidentId}`),
      }}
    />
  );
}
