import { FocusScope } from '@gluestack-ui/utils/aria';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useId } from 'react';
import { BackHandler, Keyboard, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

interface FullScreenOverlayProps {
  label: string;
  /** The background and the z-index. The status bar is light. */
  className: string;
  children: ReactNode;
}

function useScreenWakeLock(): void {
  const tag = useId();
  // Both calls reject while the app has no visible window, when there is nothing to keep awake.
  useEffect(() => {
    activateKeepAwakeAsync(tag).catch(() => undefined);
    return () => void deactivateKeepAwake(tag).catch(() => undefined);
  }, [tag]);
}

/**
 * Covers every screen and sheet and keeps the display on. It is outside the navigator, so a swipe
 * cannot dismiss it, and it consumes the Android back button.
 */
export function FullScreenOverlay({
  label,
  className,
  children,
}: FullScreenOverlayProps): ReactNode {
  const insets = useSafeAreaInsets();
  useScreenWakeLock();

  useEffect(() => {
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      return BackHandler.addEventListener('hardwareBackPress', () => true).remove;
    }
  }, []);

  const content = (
    <View
      role="alertdialog"
      aria-modal
      aria-label={label}
      className={`absolute inset-0 ${className}`}
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <StatusBar style="light" />
      <FocusScope contain restoreFocus>
        <View className="w-full max-w-xl flex-1 self-center p-5">{children}</View>
      </FocusScope>
    </View>
  );

  // On iOS a presented controller, such as the photo picker, covers the app's own views.
  return Platform.OS === 'ios' ? <FullWindowOverlay>{content}</FullWindowOverlay> : content;
}
