import { createInput } from '@gluestack-ui/core/input/creator';
import { tva } from '@gluestack-ui/utils/nativewind-utils';
import type { ComponentType, ReactNode, Ref } from 'react';
import { Pressable, TextInput, type TextInputProps, View } from 'react-native';

import { usePalette } from '@/hooks/use-theme';

import { Icon } from './icon';
import { Text } from './text';

type NativeInputProps = TextInputProps & { ref?: Ref<TextInput> };

const BaseInput = createInput({ Root: View, Icon, Slot: Pressable, Input: TextInput });
// gluestack types the ref as the props object, but forwards it to the TextInput.
const BaseInputField = BaseInput.Input as ComponentType<NativeInputProps>;

const getInputClasses = tva({
  base: 'min-h-14 rounded-control border bg-surface px-4 py-3 font-inter-regular text-[16px] text-foreground',
  variants: {
    isInvalid: {
      true: 'border-error web:outline-error',
      false: 'border-outline focus:border-primary web:outline-primary',
    },
    isMultiline: { true: 'min-h-28' },
    hasTrailing: { true: 'pr-14' },
  },
});

export interface InputProps extends NativeInputProps {
  label: string;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
  /** An IconButton inside the field. */
  trailing?: ReactNode;
}

export function Input({
  label,
  hint,
  error,
  trailing,
  className,
  ...props
}: InputProps): ReactNode {
  const palette = usePalette();
  const isInvalid = error !== undefined;
  return (
    <BaseInput isInvalid={isInvalid} className="gap-2">
      <Text variant="caption" weight="semibold">
        {label}
      </Text>
      <View className="justify-center">
        <BaseInputField
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={palette.muted}
          textAlignVertical={props.multiline ? 'top' : 'center'}
          className={getInputClasses({
            isInvalid,
            isMultiline: props.multiline,
            hasTrailing: trailing !== undefined,
            class: className,
          })}
          // react-native-web ignores submitBehavior.
          blurOnSubmit={props.submitBehavior === 'submit' ? false : undefined}
          {...props}
        />
        {trailing ? <View className="absolute right-1">{trailing}</View> : null}
      </View>
      {isInvalid ? (
        <Text role="alert" aria-live="polite" variant="caption" color="error">
          {error}
        </Text>
      ) : null}
      {hint && !isInvalid ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </BaseInput>
  );
}
