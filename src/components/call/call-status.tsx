import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentTime } from '@/hooks/use-current-time';
import { formatElapsed } from '@/lib/format';
import type { Call } from '@/stores/call';

import { Text, type TextProps } from '../ui/text';

/** The call's status, and its duration once it is connected. */
export function CallStatus({ call, ...textProps }: TextProps & { call: Call }): ReactNode {
  const { t } = useTranslation();
  const nowMs = useCurrentTime(500);
  return (
    <Text isTabular {...textProps}>
      {t(`call.status.${call.status}`)}
      {call.connectedAtMs === null ? null : ` · ${formatElapsed(nowMs - call.connectedAtMs)}`}
    </Text>
  );
}
