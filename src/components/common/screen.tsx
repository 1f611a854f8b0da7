import { router } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';

import { IconButton } from '../ui/button';
import { Text } from '../ui/text';

/** Keeps the content at a readable width on a tablet. */
const COLUMN_CLASSES = 'w-full max-w-xl self-center';
/** Room for a field's error text between the caret and the footer. */
const FIELD_CLEARANCE = 56;

/** A screen opened by a link has no history, so it returns to Home. */
export function navigateBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}

interface ScreenFrameProps {
  title?: string;
  /** Adds a back button and makes the title compact. Usually `navigateBack`. */
  onBack?(): void;
  headerAction?: ReactNode;
  children: ReactNode;
}

/** The safe area and header, for a screen that brings its own list. */
export function ScreenFrame({
  title,
  onBack,
  headerAction,
  children,
}: ScreenFrameProps): ReactNode {
  const { t } = useTranslation();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: top + 8, paddingLeft: left, paddingRight: right }}
    >
      <View className={`flex-1 ${COLUMN_CLASSES}`}>
        {title || onBack ? (
          <View className="min-h-14 flex-row items-center gap-1 pl-5 pr-2">
            {onBack ? (
              <IconButton
                icon={ArrowLeft}
                label={t('common.back')}
                color="foreground"
                onPress={onBack}
                className="-ml-3"
              />
            ) : null}
            {title ? (
              <Text role="heading" variant={onBack ? 'heading' : 'title'} className="flex-1">
                {title}
              </Text>
            ) : null}
            {headerAction}
          </View>
        ) : null}
        {children}
      </View>
    </View>
  );
}

interface ScreenProps extends ScreenFrameProps {
  /** Stays at the bottom, and above the keyboard when it is open. Not for tab screens. */
  footer?: ReactNode;
  onRefresh?(): Promise<unknown>;
}

/** A scrolling screen that keeps the focused field and the footer clear of the keyboard. */
export function Screen({ footer, onRefresh, children, ...frameProps }: ScreenProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const refreshProps = usePullToRefresh(onRefresh);

  return (
    <ScreenFrame {...frameProps}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, paddingBottom: footer ? 0 : bottom }}
        refreshControl={onRefresh ? <RefreshControl {...refreshProps} /> : undefined}
      >
        <View className="grow gap-4 px-5 pb-5 pt-2">{children}</View>
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottom }}>
          <View
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            className="gap-2 bg-background px-5 pt-3"
            style={{ paddingBottom: bottom + 16 }}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </ScreenFrame>
  );
}
