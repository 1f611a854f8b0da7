import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/models';

import { ListGroup, ListRow } from '../common/list';
import { AddressSheet } from './address-sheet';

export function AddressRow({ incident }: { incident: Schemas['IncidentSummary'] }): ReactNode {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <ListGroup>
        <ListRow
          icon={MapPin}
          title={incident.address ?? t('incident.address.add')}
          subtitle={t(incident.address ? 'incident.address.shared' : 'incident.address.purpose')}
          onPress={() => setIsEditing(true)}
        />
      </ListGroup>
      {isEditing ? <AddressSheet incident={incident} onClose={() => setIsEditing(false)} /> : null}
    </>
  );
}
