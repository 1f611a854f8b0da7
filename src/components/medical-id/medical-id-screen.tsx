import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../common/screen';

export function MedicalIdScreen(): ReactNode {
  const { t } = useTranslation();
  return <Screen title={t('common.tabs.medicalId')}>{null}</Screen>;
}
