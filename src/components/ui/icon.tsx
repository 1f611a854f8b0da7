import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { usePalette } from '@/hooks/use-theme';
import type { ColorToken, Tone } from '@/lib/theme';

export const TINT_CLASSES: Record<Tone, string> = {
  primary: 'bg-primary-tint',
  error: 'bg-error-tint',
  warning: 'bg-warning-tint',
  muted: 'bg-muted-tint',
};

interface IconProps {
  icon: LucideIcon;
  color?: ColorToken;
  size?: number;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ icon: Glyph, color = 'foreground', size = 20 }: IconProps): ReactNode {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Glyph color={palette[color]} size={size} />
    </View>
  );
}

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  isLarge?: boolean;
}

export function IconTile({ icon, tone = 'primary', isLarge = false }: IconTileProps): ReactNode {
  const sizeClasses = isLarge ? 'h-14 w-14 rounded-2xl' : 'h-10 w-10 rounded-xl';
  return (
    <View className={`items-center justify-center ${sizeClasses} ${TINT_CLASSES[tone]}`}>
      <Icon icon={icon} color={tone} size={isLarge ? 28 : 20} />
    </View>
  );
}
