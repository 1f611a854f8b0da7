import { Overlay } from '@gluestack-ui/core/overlay/creator';
import { FocusScope } from '@gluestack-ui/utils/aria';
import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../ui/button';
import { Text } from '../../ui/text';

interface MediaOverlayProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** A black, full-screen dialog. Like a Sheet, it stays below the crash alert. */
export function MediaOverlay({ title, onClose, children }: MediaOverlayProps): ReactNode {
  const { t } = useTranslation();
  const { top, bottom, left, right } = useSafeAreaInsets();

  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Overlay isOpen onRequestClose={onClose}>
      <StatusBar style="light" />
      <FocusScope contain restoreFocus autoFocus>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          className="absolute inset-0 bg-black"
          style={{ paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right }}
        >
          <View className="flex-row items-center py-2 pl-5 pr-2">
            <Text role="heading" variant="heading" color="white" className="flex-1">
              {title}
            </Text>
            <IconButton icon={X} color="white" label={t('common.dismiss')} onPress={onClose} />
          </View>
          {children}
        </View>
      </FocusScope>
    </Overlay>
  );
}
