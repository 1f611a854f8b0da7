import { tva } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

const getCardClasses = tva({ base: 'rounded-card border border-border bg-surface p-4' });

export function Card({ className, ...props }: ViewProps): ReactNode {
  return <View className={getCardClasses({ class: className })} {...props} />;
}

export function Divider(): ReactNode {
  return <View className="h-px bg-border" />;
}
