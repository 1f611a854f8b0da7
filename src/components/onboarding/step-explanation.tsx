import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useCompactLayout } from '@/hooks/use-compact-layout';

import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

interface StepExplanationProps {
  icon: LucideIcon;
  title: string;
  /** The text under the title. */
  children: ReactNode;
}

export function StepExplanation({ icon, title, children }: StepExplanationProps): ReactNode {
  const isCompact = useCompactLayout();
  return (
    <View className="grow items-center justify-center gap-3">
      <View className={`rounded-full bg-primary-tint ${isCompact ? 'mb-1 p-6' : 'mb-4 p-9'}`}>
        <View className={`bg-surface ${isCompact ? 'rounded-card p-4' : 'rounded-[28px] p-6'}`}>
          <Icon icon={icon} color="primary" size={isCompact ? 40 : 56} />
        </View>
      </View>
      <Text role="heading" variant="title" className="text-center">
        {title}
      </Text>
      <Text color="muted" className="max-w-sm text-center">
        {children}
      </Text>
    </View>
  );
}
