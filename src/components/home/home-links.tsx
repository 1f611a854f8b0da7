import type { ReactNode } from 'react';

import { usePendingInvite } from '@/hooks/use-family';

import { ClaimsRow } from '../claims/claims-row';
import { ListGroup } from '../common/list';
import { FamilyInviteRow } from '../family/family-invite-row';

export function HomeLinks(): ReactNode {
  const invite = usePendingInvite();
  return (
    <ListGroup>
      {invite ? <FamilyInviteRow invite={invite} /> : null}
      <ClaimsRow />
    </ListGroup>
  );
}
