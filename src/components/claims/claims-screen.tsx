import { router } from 'expo-router';
import CarFront from 'lucide-react-native/icons/car-front';
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useOwnClaims } from '@/hooks/use-claims';
import { useOwnIncidents } from '@/hooks/use-own-incidents';
import { useStoreState } from '@/hooks/use-store-state';
import { formatCrashPlace, listUnclaimedCrashes } from '@/lib/claims/crashes';
import { formatDate, formatTime } from '@/lib/format';
import type { Schemas } from '@/models';

import { EmptyState } from '../common/empty-state';
import { ListGroup, ListRow } from '../common/list';
import { QueryContent } from '../common/query-content';
import { navigateBack, Screen } from '../common/screen';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { Text } from '../ui/text';
import { PlanRequiredBanner } from './claim-banners';
import { STATUS_STYLES } from './claim-status';

function ClaimList({ claims }: { claims: Schemas['ClaimSummary'][] }): ReactNode {
  const { t } = useTranslation();
  return (
    <ListGroup title={t('claims.list.claims')}>
      {claims.map(({ id, status, accidentDate, place }) => (
        <ListRow
          key={id}
          {...STATUS_STYLES[status]}
          title={t(`claims.statuses.${status}`)}
          subtitle={[formatDate(accidentDate), place].filter(Boolean).join(' · ')}
          onPress={() => router.navigate(`/claims/${id}`)}
        />
      ))}
    </ListGroup>
  );
}

function CrashList({ crashes }: { crashes: Schemas['IncidentSummary'][] }): ReactNode {
  const { t } = useTranslation();
  return (
    <ListGroup title={t('claims.list.crashes')}>
      {crashes.map((crash) => (
        <ListRow
          key={crash.id}
          icon={CarFront}
          tone="muted"
          title={t('claims.list.crashOn', { date: formatDate(crash.occurredAt) })}
          subtitle={[formatTime(crash.occurredAt), formatCrashPlace(crash)]
            .filter(Boolean)
            .join(' · ')}
          onPress={() => router.navigate(`/claims/new?incidentId=${crash.id}`)}
        />
      ))}
    </ListGroup>
  );
}

export function ClaimsScreen(): ReactNode {
  const { t } = useTranslation();
  const hasActiveEntitlement = useStoreState('session', ({ entitlement }) => entitlement?.active);
  const claimsQuery = useOwnClaims();
  const incidentsQuery = useOwnIncidents();
  const crashes = hasActiveEntitlement
    ? listUnclaimedCrashes(incidentsQuery.data ?? [], claimsQuery.data ?? [])
    : [];
  const startButton = (
    <Button
      label={t('claims.list.start')}
      icon={Plus}
      onPress={() => router.navigate('/claims/new')}
    />
  );

  return (
    <Screen
      title={t('claims.title')}
      onBack={navigateBack}
      onRefresh={() => Promise.all([claimsQuery.refetch(), incidentsQuery.refetch()])}
      footer={hasActiveEntitlement ? startButton : undefined}
    >
      <Card className="gap-1 border-brand bg-brand">
        <Text role="heading" variant="heading" color="white">
          {t('claims.list.freeTitle')}
        </Text>
        <Text variant="caption" color="brand-muted">
          {t('claims.list.freeMessage')}
        </Text>
      </Card>
      {hasActiveEntitlement ? null : <PlanRequiredBanner />}
      <QueryContent query={claimsQuery}>
        {(claims) => (
          <>
            {claims.length > 0 ? <ClaimList claims={claims} /> : null}
            {crashes.length > 0 ? <CrashList crashes={crashes} /> : null}
            {claims.length === 0 && crashes.length === 0 ? (
              <EmptyState
                icon={FileText}
                title={t('claims.list.emptyTitle')}
                message={t('claims.list.emptyMessage')}
              />
            ) : null}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
