import { router } from 'expo-router';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStoreState } from '@/hooks/use-store-state';
import { formatDate } from '@/lib/format';
import { isMedicalIdEmpty } from '@/lib/medical-id';
import { MAX_CONTACT_COUNT } from '@/lib/validation/medical-id';
import type { Schemas } from '@/models';

import { Banner } from '../common/banner';
import { ListGroup, ListRow } from '../common/list';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { Text } from '../ui/text';
import { MedicalIdCard } from './medical-id-card';
import { PrivacyNote } from './privacy-note';

function EmptyPrompt(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card className="pt-0">
      <ListRow
        icon={HeartPulse}
        title={t('medicalId.empty.title')}
        subtitle={t('medicalId.empty.message')}
      />
      <Button
        label={t('medicalId.empty.action')}
        size="small"
        onPress={() => router.navigate('/edit-medical-id')}
      />
    </Card>
  );
}

export function MedicalIdPreview({ medicalId }: { medicalId: Schemas['MedicalId'] }): ReactNode {
  const { t } = useTranslation();
  const needsPlan = useStoreState('session', ({ entitlement }) => entitlement?.active === false);
  const isEmpty = isMedicalIdEmpty(medicalId);

  return (
    <>
      {isEmpty ? <EmptyPrompt /> : null}
      {!isEmpty && needsPlan ? (
        <Banner
          tone="warning"
          message={t('medicalId.preview.needsPlan')}
          action={{
            label: t('medicalId.preview.seePlans'),
            onPress: () => router.navigate('/plan'),
          }}
        />
      ) : null}
      <View className="gap-3">
        <PrivacyNote message={t('medicalId.preview.caption')} />
        <MedicalIdCard medicalId={medicalId} />
      </View>
      {!isEmpty && medicalId.contacts.length < MAX_CONTACT_COUNT ? (
        <ListGroup>
          <ListRow
            icon={Plus}
            title={t('medicalId.contacts.add')}
            subtitle={t('medicalId.contacts.limit', { limit: MAX_CONTACT_COUNT })}
            onPress={() => router.navigate('/edit-medical-id?addContact=true')}
          />
        </ListGroup>
      ) : null}
      {medicalId.updatedAt ? (
        <Text variant="caption" color="muted" className="text-center">
          {t('medicalId.preview.updatedAt', { date: formatDate(medicalId.updatedAt) })}
        </Text>
      ) : null}
    </>
  );
}
