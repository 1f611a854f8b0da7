import { tva } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { usePalette } from '@/hooks/use-theme';
import type { ColorToken, FONT_FAMILIES } from '@/lib/theme';

const getTextClasses = tva({
  variants: {
    variant: {
      title: 'font-inter-bold text-3xl tracking-tight',
      heading: 'font-inter-semibold text-xl',
      lead: 'font-inter-regular text-lg',
      body: 'font-inter-regular text-base',
      caption: 'font-inter-regular text-sm',
      small: 'font-inter-regular text-xs',
    },
    weight: {
      regular: 'font-inter-regular',
      medium: 'font-inter-medium',
      semibold: 'font-inter-semibold',
      bold: 'font-inter-bold',
    },
  },
});

export interface TextProps extends NativeTextProps {
  variant?: 'title' | 'heading' | 'lead' | 'body' | 'caption' | 'small';
  weight?: keyof typeof FONT_FAMILIES;
  color?: ColorToken;
  /** Digits of equal width, for timers and figures. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  weight,
  color = 'foreground',
  isTabular = false,
  className,
  style,
  ...props
}: TextProps): ReactNode {
  const palette = usePalette();
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'title' ? 1.5 : 2}
      className={getTextClasses({ variant, weight, class: className })}
      style={[{ color: palette[color] }, isTabular && { fontVariant: ['tabular-nums'] }, style]}
      {...props}
    />
  );
}
