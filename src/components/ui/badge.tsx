import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/lib/theme';

import { TINT_CLASSES } from './icon';
import { Text } from './text';

interface BadgeProps {
  label: string;
  /** `brand` is for a badge on the brand colour. */
  tone?: Tone | 'brand';
}

export function Badge({ label, tone = 'muted' }: BadgeProps): ReactNode {
  const backgroundClass = tone === 'brand' ? 'bg-brand-accent' : TINT_CLASSES[tone];
  return (
    <View className={`max-w-full rounded-control px-2.5 py-1 ${backgroundClass}`}>
      <Text variant="small" weight="semibold" color={tone === 'muted' ? 'foreground' : tone}>
        {label}
      </Text>
    </View>
  );
}
