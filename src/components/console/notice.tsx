import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/lib/theme';

import { Button, type ButtonProps } from '../ui/button';
import { Icon, TINT_CLASSES } from '../ui/icon';
import { Text } from '../ui/text';

interface NoticeProps {
  icon: LucideIcon;
  tone: Tone;
  message: string;
  action?: ButtonProps;
}

/** An instruction to the agent. Unlike a Banner, only its button can be pressed. */
export function Notice({ icon, tone, message, action }: NoticeProps): ReactNode {
  const backgroundClasses =
    tone === 'muted' ? 'border border-border bg-surface' : TINT_CLASSES[tone];
  return (
    <View
      className={`flex-row flex-wrap items-center justify-end gap-x-3 rounded-control py-1 pl-4 pr-1 ${backgroundClasses}`}
    >
      <View
        role="status"
        aria-live="polite"
        className="min-w-60 flex-1 flex-row items-center gap-3 py-2 pr-3"
      >
        <Icon icon={icon} color={tone} />
        <Text weight="semibold" color={tone === 'muted' ? 'foreground' : tone} className="flex-1">
          {message}
        </Text>
      </View>
      {action ? <Button variant="secondary" size="small" {...action} /> : null}
    </View>
  );
}
