import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import Clock from 'lucide-react-native/icons/clock';
import User from 'lucide-react-native/icons/user';
import UserX from 'lucide-react-native/icons/user-x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions } from 'react-native';

import { useCurrentTime } from '@/hooks/use-current-time';
import { formatPhone } from '@/lib/phone';
import type { Schemas } from '@/models';

import { ListRow } from '../common/list';
import { Badge } from '../ui/badge';
import { RemoveInviteSheet } from './remove-invite-sheet';

const AGE_UPDATE_INTERVAL_MS = 60_000;
/** At font scale 1. In a narrower window the badge would leave no room for the name. */
const BADGE_MIN_WINDOW_WIDTH = 330;

const APPEARANCE_BY_STATE = {
  entitled: { icon: User, tone: 'primary' },
  notEntitled: { icon: User, tone: 'error' },
  pending: { icon: Clock, tone: 'warning' },
  declined: { icon: UserX, tone: 'muted' },
} as const;

interface SentInviteRowProps {
  invite: Schemas['FamilyInvite'];
  ownsFamilyPlan: boolean;
}

function getRowState(props: SentInviteRowProps): keyof typeof APPEARANCE_BY_STATE {
  const { invite, ownsFamilyPlan } = props;
  if (invite.status === 'pending' || invite.status === 'declined') {
    return invite.status;
  }
  return ownsFamilyPlan ? 'entitled' : 'notEntitled';
}

export function SentInviteRow(props: SentInviteRowProps): ReactNode {
  const { id, status, memberName, phone, createdAt } = props.invite;
  const { t } = useTranslation();
  const [isRemoving, setIsRemoving] = useState(false);
  const nowMs = useCurrentTime(AGE_UPDATE_INTERVAL_MS);
  const ageDays = Math.max(0, differenceInCalendarDays(nowMs, createdAt));
  const state = getRowState(props);
  const { icon, tone } = APPEARANCE_BY_STATE[state];
  const name = memberName || formatPhone(phone);
  const detail = memberName ? formatPhone(phone) : t('plan.family.age', { count: ageDays });
  const stateLabel = t(`plan.family.states.${state}`);
  const { width, fontScale } = useWindowDimensions();
  const hasBadge = width / fontScale >= BADGE_MIN_WINDOW_WIDTH;

  return (
    <>
      <Pressable role="button" onPress={() => setIsRemoving(true)} className="active:opacity-70">
        <ListRow
          icon={icon}
          tone={tone}
          title={name}
          subtitle={hasBadge ? detail : `${stateLabel} · ${detail}`}
          trailing={hasBadge ? <Badge label={stateLabel} tone={tone} /> : null}
        />
      </Pressable>
      {isRemoving ? (
        <RemoveInviteSheet
          inviteId={id}
          target={status === 'accepted' ? 'member' : 'invite'}
          name={name}
          onClose={() => setIsRemoving(false)}
        />
      ) : null}
    </>
  );
}
