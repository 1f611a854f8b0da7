import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatCoordinates } from '@/lib/format';
import type { Position } from '@/lib/geo';

import { Card } from '../ui/card';
import { Text } from '../ui/text';

/** The coordinates in large type, to read out to an emergency operator. */
export function LocationCard({ position }: { position: Position | null }): ReactNode {
  const { t } = useTranslation();
  if (!position) {
    return (
      <Card>
        <Text>{t('incident.location.unknown')}</Text>
      </Card>
    );
  }
  return (
    <Card className="gap-1">
      <Text variant="caption" color="muted">
        {t('incident.location.title')}
      </Text>
      <Text selectable weight="bold" className="text-2xl">
        {formatCoordinates(position)}
      </Text>
      {position.accuracyM === null ? null : (
        <Text variant="caption" color="muted">
          {t('incident.location.accuracy', { metres: Math.ceil(position.accuracyM) })}
        </Text>
      )}
    </Card>
  );
}
