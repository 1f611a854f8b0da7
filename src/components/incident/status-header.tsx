import type { LucideIcon } from 'lucide-react-native';
import Ambulance from 'lucide-react-native/icons/ambulance';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Headset from 'lucide-react-native/icons/headset';
import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import Send from 'lucide-react-native/icons/send';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DeliveryStatus } from '@/lib/incidents/delivery-status';
import type { Tone } from '@/lib/theme';

import { ScreenIntro } from '../common/screen-intro';
import { IconTile } from '../ui/icon';

const STATUS_ICONS: Record<DeliveryStatus, { icon: LucideIcon; tone: Tone }> = {
  sending: { icon: Send, tone: 'warning' },
  retrying: { icon: WifiOff, tone: 'warning' },
  cancelUndelivered: { icon: WifiOff, tone: 'warning' },
  cancelledLate: { icon: PhoneIncoming, tone: 'warning' },
  cancelled: { icon: CircleCheck, tone: 'primary' },
  received: { icon: Headset, tone: 'primary' },
  calling: { icon: PhoneIncoming, tone: 'primary' },
  answered: { icon: Headset, tone: 'primary' },
  dispatching: { icon: Ambulance, tone: 'primary' },
  guidanceOnly: { icon: Headset, tone: 'warning' },
  dispatched: { icon: Ambulance, tone: 'primary' },
  closed: { icon: CircleCheck, tone: 'primary' },
};

interface StatusHeaderProps {
  status: DeliveryStatus;
  providerName: string;
}

export function StatusHeader({ status, providerName }: StatusHeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ScreenIntro
      leading={<IconTile {...STATUS_ICONS[status]} isLarge />}
      title={t(`incident.status.${status}.title`)}
      message={t(`incident.status.${status}.message`, { providerName })}
    />
  );
}
