import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { ColorToken } from '@/lib/theme';

import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

const VARIANTS = {
  plain: { className: 'border-2 border-brand-muted', iconColor: 'white' },
  checked: { className: 'bg-white', iconColor: 'brand' },
  accept: { className: 'bg-brand-accent', iconColor: 'brand' },
  reject: { className: 'bg-emergency', iconColor: 'white' },
} satisfies Record<string, { className: string; iconColor: ColorToken }>;

interface CallControlProps {
  icon: LucideIcon;
  label: string;
  variant?: 'plain' | 'accept' | 'reject';
  /** Makes the control a switch. */
  isChecked?: boolean;
  onPress(): void;
}

export function CallControl(props: CallControlProps): ReactNode {
  const { icon, label, variant = 'plain', isChecked, onPress } = props;
  const { className, iconColor } = VARIANTS[isChecked ? 'checked' : variant];
  return (
    <Pressable
      role={isChecked === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onPress()}
      className="flex-1 items-center gap-2 active:opacity-70"
    >
      <View className={`h-18 w-18 items-center justify-center rounded-full ${className}`}>
        <Icon icon={icon} color={iconColor} size={28} />
      </View>
      <Text variant="caption" weight="medium" color="white" className="text-center">
        {label}
      </Text>
    </Pressable>
  );
}
