import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIncidentAction } from '@/hooks/use-incident-handling';
import { getUserLabel } from '@/lib/console/incident-fields';
import type { Schemas } from '@/models';

import { Banner } from '../common/banner';
import { ConfirmSheet } from '../common/confirm-sheet';

interface EndIncidentSheetProps {
  incident: Schemas['Incident'];
  action: 'close' | 'markFalseAlarm';
  onClose(): void;
}

export function EndIncidentSheet({ incident, action, onClose }: EndIncidentSheetProps): ReactNode {
  const { t } = useTranslation();
  const mutation = useIncidentAction(incident.id);
  return (
    <ConfirmSheet
      title={t(`console.${action}.title`)}
      message={t(`console.${action}.message`, { name: getUserLabel(incident) })}
      confirmLabel={t(`console.${action}.confirm`)}
      mutation={mutation}
      onConfirm={() => mutation.mutate({ action })}
      onClose={onClose}
    >
      {action === 'markFalseAlarm' && incident.providerName ? (
        <Banner
          tone="warning"
          message={t('console.markFalseAlarm.cancelDispatch', { name: incident.providerName })}
        />
      ) : null}
    </ConfirmSheet>
  );
}
