import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useOwnClaims } from '@/hooks/use-claims';

import { ListRow } from '../common/list';

/** Opens the claims from a ListGroup, and shows the status of the newest one. */
export function ClaimsRow(): ReactNode {
  const { t } = useTranslation();
  const latestClaim = useOwnClaims().data?.[0];
  return (
    <ListRow
      icon={FileText}
      title={t('claims.title')}
      subtitle={
        latestClaim
          ? t('claims.row.latest', { status: t(`claims.statuses.${latestClaim.status}`) })
          : t('claims.row.free')
      }
      onPress={() => router.navigate('/claims')}
    />
  );
}
