import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/lib/theme';

import { Button, type ButtonProps } from '../ui/button';
import { Icon, TINT_CLASSES } from '../ui/icon';
import { Text } from '../ui/text';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ButtonProps;
}

export function EmptyState(props: EmptyStateProps): ReactNode {
  const { icon, title, message, tone = 'primary', action } = props;
  return (
    <View className="grow items-center justify-center gap-2 px-4 py-8">
      <View
        className={`mb-3 h-24 w-24 items-center justify-center rounded-full ${TINT_CLASSES[tone]}`}
      >
        <Icon icon={icon} color={tone} size={40} />
      </View>
      <Text role="heading" variant="heading" className="text-center">
        {title}
      </Text>
      {message ? (
        <Text color="muted" className="max-w-sm text-center">
          {message}
        </Text>
      ) : null}
      {action ? <Button className="mt-4 min-w-40" {...action} /> : null}
    </View>
  );
}
