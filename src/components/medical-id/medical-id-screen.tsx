import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useOwnMedicalId } from '@/hooks/use-profile';

import { QueryContent } from '../common/query-content';
import { Screen } from '../common/screen';
import { Button } from '../ui/button';
import { MedicalIdPreview } from './medical-id-preview';

export function MedicalIdScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useOwnMedicalId();
  const editButton = (
    <Button
      label={t('medicalId.preview.edit')}
      variant="link"
      size="small"
      onPress={() => router.navigate('/edit-medical-id')}
      className="px-3"
    />
  );
  return (
    <Screen
      title={t('common.tabs.medicalId')}
      headerAction={query.data ? editButton : null}
      onRefresh={query.refetch}
    >
      <QueryContent query={query}>
        {(medicalId) => <MedicalIdPreview medicalId={medicalId} />}
      </QueryContent>
    </Screen>
  );
}
