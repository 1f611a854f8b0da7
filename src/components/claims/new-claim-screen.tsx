import { Redirect } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useClaim, useOwnClaims } from '@/hooks/use-claims';
import { useOwnIncidents } from '@/hooks/use-own-incidents';
import { buildClaimInput } from '@/lib/claims/crashes';
import type { Schemas } from '@/models';

import { ErrorState, LoadingState } from '../common/query-content';
import { navigateBack, Screen } from '../common/screen';
import { DraftScreen } from './draft-screen';

export function NewClaimScreen({ crash }: { crash?: Schemas['IncidentSummary'] }): ReactNode {
  const [claimId, setClaimId] = useState<string>();
  const claim = useClaim(claimId).data;
  if (claim && claim.status !== 'draft') {
    return <Redirect href={`/claims/${claim.id}`} />;
  }
  return <DraftScreen draft={claim} initialInput={buildClaimInput(crash)} onSaved={setClaimId} />;
}

interface CrashClaimProps {
  crash: Schemas['IncidentSummary'] | undefined;
  claimId: string | undefined;
}

function CrashClaim({ crash, claimId }: CrashClaimProps): ReactNode {
  // Only the initial value counts: a later one is the draft that this screen has just saved.
  const [existingClaimId] = useState(claimId);
  return existingClaimId ? (
    <Redirect href={`/claims/${existingClaimId}`} />
  ) : (
    <NewClaimScreen crash={crash} />
  );
}

/** Starts a claim from a crash, or opens the claim that the crash already has. */
export function CrashClaimScreen({ incidentId }: { incidentId: string }): ReactNode {
  const { t } = useTranslation();
  const incidentsQuery = useOwnIncidents();
  const claimsQuery = useOwnClaims();
  const error = incidentsQuery.error ?? claimsQuery.error;

  if (incidentsQuery.data && claimsQuery.data) {
    return (
      <CrashClaim
        crash={incidentsQuery.data.find(({ id }) => id === incidentId)}
        claimId={claimsQuery.data.find((claim) => claim.incidentId === incidentId)?.id}
      />
    );
  }
  return (
    <Screen title={t('claims.form.newTitle')} onBack={navigateBack}>
      {error ? (
        <ErrorState
          error={error}
          onRetry={() => Promise.all([incidentsQuery.refetch(), claimsQuery.refetch()])}
        />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
