import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useErrorText } from '@/hooks/use-error-text';
import type { Tone } from '@/lib/theme';

import { Icon, TINT_CLASSES } from '../ui/icon';
import { Text } from '../ui/text';

export interface BannerProps {
  tone: Tone;
  message: string;
  icon?: LucideIcon;
  /** Makes the whole banner a button. */
  action?: { label: string; onPress(): void };
}

export function Banner({ tone, message, icon = TriangleAlert, action }: BannerProps): ReactNode {
  const classes = `min-h-12 flex-row items-center gap-3 rounded-control px-4 py-3 ${TINT_CLASSES[tone]}`;
  const content = (
    <>
      <Icon icon={icon} color={tone} />
      <View className="flex-1 gap-0.5">
        <Text variant="caption" weight="medium" color={tone}>
          {message}
        </Text>
        {action ? (
          <Text variant="caption" weight="bold" color={tone}>
            {action.label}
          </Text>
        ) : null}
      </View>
    </>
  );

  return (
    <View role={tone === 'error' ? 'alert' : 'status'} aria-live="polite">
      {action ? (
        <Pressable
          role="button"
          onPress={() => action.onPress()}
          className={`${classes} active:opacity-70`}
        >
          {content}
          <Icon icon={ChevronRight} color={tone} />
        </Pressable>
      ) : (
        <View className={classes}>{content}</View>
      )}
    </View>
  );
}

/** Says why a request failed. Renders nothing when `error` is null. */
export function ErrorBanner({ error }: { error: unknown }): ReactNode {
  const message = useErrorText(error);
  return message ? <Banner tone="error" message={message} /> : null;
}
