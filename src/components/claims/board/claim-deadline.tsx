import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '@/hooks/use-today';
import { countRemainingDays } from '@/lib/claims/deadline';
import { formatDate } from '@/lib/format';
import type { Schemas } from '@/models';

import { Badge } from '../../ui/badge';
import { Text } from '../../ui/text';

const WARNING_THRESHOLD_DAYS = 90;

/** The lodging deadline while it still applies, and the date of the last update afterwards. */
export function ClaimDeadline({ claim }: { claim: Schemas['ClaimSummary'] }): ReactNode {
  const { t } = useTranslation();
  const dayCount = countRemainingDays(claim.deadlineDate, useToday());

  if (claim.status !== 'submitted' && claim.status !== 'inReview') {
    return (
      <Text variant="caption" color="muted">
        {t('claims.board.updated', { date: formatDate(claim.updatedAt) })}
      </Text>
    );
  }
  return (
    <>
      <Text variant="caption" weight="medium" className="shrink">
        {t('claims.board.lodgeBy', { date: formatDate(claim.deadlineDate) })}
      </Text>
      {dayCount < 0 ? <Badge tone="error" label={t('claims.board.overdue')} /> : null}
      {dayCount >= 0 && dayCount <= WARNING_THRESHOLD_DAYS ? (
        <Badge tone="warning" label={t('claims.board.daysLeft', { count: dayCount })} />
      ) : null}
    </>
  );
}
