import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePendingInvite } from '@/hooks/use-family';
import { usePhoneServices } from '@/hooks/use-services';
import { useStoreState } from '@/hooks/use-store-state';
import { runDetached } from '@/lib/logging';

import { ClaimsRow } from '../claims/claims-row';
import { ListGroup, ListRow } from '../common/list';
import { FamilyInviteRow } from '../family/family-invite-row';
import { PERMISSION_ICONS } from '../onboarding/permission-step';
import { LastTripRow } from '../trips/last-trip-row';

/** Detection runs without these, so a missing one gets a row instead of a banner. */
const OPTIONAL_PERMISSIONS = ['sms', 'batteryOptimization'] as const;

export function HomeLinks(): ReactNode {
  const { t } = useTranslation();
  const { device } = usePhoneServices();
  const invite = usePendingInvite();
  const states = useStoreState('device', ({ permissions }) => permissions?.states);
  const missingPermissions = OPTIONAL_PERMISSIONS.filter(
    (name) => states?.[name] === 'requestable' || states?.[name] === 'blocked',
  );

  return (
    <ListGroup>
      {invite ? <FamilyInviteRow invite={invite} /> : null}
      {missingPermissions.map((name) => (
        <ListRow
          key={name}
          icon={PERMISSION_ICONS[name]}
          tone="warning"
          title={t(`home.permissions.${name}`)}
          subtitle={t(`onboarding.refusals.${name}`)}
          onPress={() => runDetached(`Request for ${name}`, () => device.requestPermission(name))}
        />
      ))}
      <LastTripRow />
      <ClaimsRow />
    </ListGroup>
  );
}
