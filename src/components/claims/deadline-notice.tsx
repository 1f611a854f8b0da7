import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useToday } from '@/hooks/use-today';
import { getDeadlineDate } from '@/lib/claims/deadline';
import { formatDate } from '@/lib/format';

import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { CallUsBanner } from './claim-banners';

/** `accidentDate` is empty until the user chooses one. */
export function DeadlineNotice({ accidentDate }: { accidentDate: string }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const deadlineDate = accidentDate && accidentDate <= today ? getDeadlineDate(accidentDate) : null;

  if (deadlineDate && today > deadlineDate) {
    const message = t('claims.deadline.passed', { date: formatDate(deadlineDate) });
    return <CallUsBanner tone="error" message={message} />;
  }
  return (
    <View aria-live="polite" className="flex-row gap-3 rounded-control bg-primary-tint px-4 py-3">
      <Icon icon={CalendarClock} color="primary" />
      <View className="flex-1 gap-0.5">
        <Text variant="caption" weight="semibold" color="primary">
          {deadlineDate
            ? t('claims.deadline.open', { date: formatDate(deadlineDate) })
            : t('claims.deadline.unknown')}
        </Text>
        <Text variant="caption">{t('claims.deadline.shorterLimits')}</Text>
      </View>
    </View>
  );
}
