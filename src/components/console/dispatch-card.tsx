import Ambulance from 'lucide-react-native/icons/ambulance';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useClipboard } from '@/hooks/use-clipboard';
import { useDialer } from '@/hooks/use-dialer';
import { useIncidentMedicalId, useIsHandling, useProviders } from '@/hooks/use-incident-handling';
import { buildHandover, formatHandover } from '@/lib/console/handover';
import { formatPhone } from '@/lib/phone';
import type { Schemas } from '@/models';

import { ListRow } from '../common/list';
import { Button, IconButton } from '../ui/button';
import { Card } from '../ui/card';
import { Text } from '../ui/text';

interface IncidentProps {
  incident: Schemas['Incident'];
}

function HandoverSummary({ incident }: IncidentProps): ReactNode {
  const { t } = useTranslation();
  const { isCopied, copyText } = useClipboard();
  const { data: medicalId = null } = useIncidentMedicalId(incident.id);
  const lines = buildHandover(t, incident, medicalId);
  return (
    <View className="gap-1.5 border-t border-border pb-4 pt-1">
      <View className="flex-row items-center justify-between gap-2">
        <Text role="heading" weight="semibold" className="shrink">
          {t('console.handover.title')}
        </Text>
        <Button
          label={t(isCopied ? 'console.copied' : 'console.handover.copy')}
          icon={isCopied ? Check : Copy}
          variant="link"
          size="small"
          onPress={() => copyText(formatHandover(lines))}
          className="pr-0"
        />
      </View>
      {lines.map(({ label, value }) => (
        <View key={label} className="flex-row gap-3">
          <Text variant="caption" color="muted" className="w-24">
            {label}
          </Text>
          <Text selectable variant="caption" weight="medium" className="flex-1">
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

function ProviderRow({ name }: { name: string }): ReactNode {
  const { t } = useTranslation();
  const dialNumber = useDialer();
  const phone = useProviders().data?.find((provider) => provider.name === name)?.phone;
  return (
    <ListRow
      icon={Ambulance}
      title={name}
      subtitle={phone && formatPhone(phone)}
      trailing={
        phone ? (
          <IconButton
            icon={Phone}
            color="primary"
            label={t('console.dispatch.callProvider', { name })}
            onPress={() => dialNumber(phone)}
            className="-mr-3"
          />
        ) : null
      }
    />
  );
}

/** The latest dispatch, with the handover summary for as long as the agent has access. */
export function DispatchCard({ incident }: IncidentProps): ReactNode {
  const isHandling = useIsHandling(incident);
  if (!incident.providerName) {
    return null;
  }
  return (
    <Card className="py-0">
      <ProviderRow name={incident.providerName} />
      {isHandling ? <HandoverSummary incident={incident} /> : null}
      {!isHandling && incident.dispatchNotes ? (
        <Text variant="caption" className="pb-4">
          {incident.dispatchNotes}
        </Text>
      ) : null}
    </Card>
  );
}
