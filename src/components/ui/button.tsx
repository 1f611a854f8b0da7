import { createButton } from '@gluestack-ui/core/button/creator';
import { tva } from '@gluestack-ui/utils/nativewind-utils';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';

import { usePalette } from '@/hooks/use-theme';
import type { ColorToken } from '@/lib/theme';

import { Icon } from './icon';
import { Text } from './text';

const BaseButton = createButton({
  Root: Pressable,
  Text,
  Group: View,
  Spinner: ActivityIndicator,
  Icon,
});

const CONTENT_COLORS = {
  primary: 'on-primary',
  secondary: 'foreground',
  link: 'primary',
  ghost: 'muted',
  destructive: 'error',
  emergency: 'white',
  onEmergency: 'emergency',
  onEmergencyOutline: 'white',
} satisfies Record<string, ColorToken>;

const getButtonClasses = tva({
  base: 'flex-row items-center justify-center gap-2 rounded-control py-2 active:opacity-70',
  variants: {
    variant: {
      primary: 'bg-primary',
      secondary: 'border border-border bg-surface',
      link: '',
      ghost: '',
      destructive: 'bg-error-tint',
      emergency: 'bg-emergency',
      onEmergency: 'bg-white',
      onEmergencyOutline: 'border-2 border-white bg-emergency-dark',
    },
    size: { small: 'min-h-12 px-4', medium: 'min-h-14 px-5', large: 'min-h-18 px-5' },
    isDisabled: { true: 'opacity-50' },
  },
});

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof CONTENT_COLORS;
  /** `large` is for crash and call controls. */
  size?: 'small' | 'medium' | 'large';
  icon?: LucideIcon;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityHint?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'medium',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityHint,
  className,
}: ButtonProps): ReactNode {
  const palette = usePalette();
  const color = CONTENT_COLORS[variant];
  return (
    <BaseButton
      aria-label={label}
      aria-busy={isLoading}
      accessibilityHint={accessibilityHint}
      isDisabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={getButtonClasses({ variant, size, isDisabled, class: className })}
    >
      {isLoading ? <ActivityIndicator aria-hidden color={palette[color]} /> : null}
      {icon && !isLoading ? (
        <Icon icon={icon} color={color} size={size === 'large' ? 24 : 20} />
      ) : null}
      <Text
        variant={size === 'large' ? 'heading' : 'body'}
        weight="semibold"
        maxFontSizeMultiplier={1.5}
        color={color}
        className="shrink text-center"
      >
        {label}
      </Text>
    </BaseButton>
  );
}

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  color?: ColorToken;
  isDisabled?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'muted',
  isDisabled = false,
  className,
}: IconButtonProps): ReactNode {
  return (
    <BaseButton
      aria-label={label}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      className={getButtonClasses({ isDisabled, class: ['h-12 w-12', className] })}
    >
      <Icon icon={icon} color={color} size={24} />
    </BaseButton>
  );
}
