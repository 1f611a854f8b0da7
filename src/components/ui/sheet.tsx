import { Overlay } from '@gluestack-ui/core/overlay/creator';
import { FocusScope } from '@gluestack-ui/utils/aria';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './button';
import { Text } from './text';

const DIALOG_MIN_WIDTH = 640;

interface SheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/**
 * A bottom sheet on a phone and a centred dialog on a wide screen, open while it is mounted.
 * It renders through a portal one update later, so keep a text field's value inside `children`.
 */
export function Sheet({ title, onClose, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isDialog = useWindowDimensions().width >= DIALOG_MIN_WIDTH;
  const shapeClasses = isDialog
    ? 'my-auto max-h-[95%] w-full max-w-lg self-center rounded-card'
    : 'mt-auto rounded-t-card';

  return (
    <Overlay isOpen onRequestClose={onClose}>
      <Animated.View entering={FadeIn.duration(150)} style={StyleSheet.absoluteFill}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          className="absolute inset-0 bg-black/60"
        />
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.container, { paddingTop: insets.top + 24 }]}
        >
          <FocusScope contain restoreFocus autoFocus>
            <View
              role="dialog"
              aria-modal
              aria-label={title}
              onAccessibilityEscape={onClose}
              className={`shrink border border-border bg-background ${shapeClasses}`}
              style={{ paddingBottom: insets.bottom }}
            >
              <View className="flex-row items-center py-2 pl-5 pr-2">
                <Text role="heading" variant="heading" className="flex-1">
                  {title}
                </Text>
                <IconButton icon={X} label={t('common.dismiss')} onPress={onClose} />
              </View>
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerClassName="gap-4 px-5 pb-5"
              >
                {children}
              </ScrollView>
            </View>
          </FocusScope>
        </KeyboardAvoidingView>
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({ container: { flex: 1, pointerEvents: 'box-none' } });
