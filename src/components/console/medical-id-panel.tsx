import Ambulance from 'lucide-react-native/icons/ambulance';
import Headset from 'lucide-react-native/icons/headset';
import Lock from 'lucide-react-native/icons/lock';
import Phone from 'lucide-react-native/icons/phone';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialer } from '@/hooks/use-dialer';
import { useIncidentMedicalId, useIsHandling } from '@/hooks/use-incident-handling';
import { PUBLIC_AMBULANCE_NUMBER, PUBLIC_EMERGENCY_NUMBER } from '@/lib/phone';
import type { Schemas } from '@/models';

import { Banner } from '../common/banner';
import { ListGroup, ListRow } from '../common/list';
import { QueryContent } from '../common/query-content';
import { MedicalIdCard } from '../medical-id/medical-id-card';
import { Button } from '../ui/button';
import { Card } from '../ui/card';

/** Reads the medical ID while it is mounted. The server decides on access and logs the read. */
function MedicalIdContent({ incidentId }: { incidentId: string }): ReactNode {
  const { t } = useTranslation();
  const dialNumber = useDialer();
  return (
    <QueryContent query={useIncidentMedicalId(incidentId)}>
      {(medicalId) =>
        medicalId ? (
          <MedicalIdCard medicalId={medicalId} onCallContact={dialNumber} />
        ) : (
          <Banner tone="error" icon={Lock} message={t('errors.medicalIdAccessDenied')} />
        )
      }
    </QueryContent>
  );
}

/** Makes no request until asked, so that watching an incident logs no refusal. */
function LockedMedicalId({ incident }: { incident: Schemas['Incident'] }): ReactNode {
  const { t } = useTranslation();
  const [isRequested, setIsRequested] = useState(false);
  return (
    <Card className="pt-0">
      <ListRow
        icon={Lock}
        tone="muted"
        title={t('console.medicalId.lockedTitle')}
        subtitle={t(
          incident.closedAt ? 'console.medicalId.ended' : 'console.medicalId.notAssignee',
        )}
      />
      {isRequested ? (
        <MedicalIdContent incidentId={incident.id} />
      ) : (
        <Button
          label={t('console.medicalId.open')}
          variant="secondary"
          size="small"
          onPress={() => setIsRequested(true)}
        />
      )}
    </Card>
  );
}

function GuidanceCard(): ReactNode {
  const { t } = useTranslation();
  const dialNumber = useDialer();
  return (
    <ListGroup>
      <ListRow
        icon={Headset}
        tone="warning"
        title={t('console.guidance.title')}
        subtitle={t('console.guidance.message')}
      />
      <ListRow
        icon={Phone}
        title={PUBLIC_EMERGENCY_NUMBER}
        subtitle={t('console.guidance.emergencyNumber')}
        onPress={() => dialNumber(PUBLIC_EMERGENCY_NUMBER)}
      />
      <ListRow
        icon={Ambulance}
        title={PUBLIC_AMBULANCE_NUMBER}
        subtitle={t('console.guidance.ambulanceNumber')}
        onPress={() => dialNumber(PUBLIC_AMBULANCE_NUMBER)}
      />
    </ListGroup>
  );
}

export function MedicalIdPanel({ incident }: { incident: Schemas['Incident'] }): ReactNode {
  const isHandling = useIsHandling(incident);
  if (incident.planId === null) {
    return <GuidanceCard />;
  }
  return isHandling ? (
    <MedicalIdContent incidentId={incident.id} />
  ) : (
    <LockedMedicalId incident={incident} />
  );
}
