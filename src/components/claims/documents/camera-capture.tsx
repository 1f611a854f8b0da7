import { type ReactNode, useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { ViewfinderHandle } from '@/adapters/camera';
import { usePhoneServices } from '@/hooks/use-services';

import { Banner } from '../../common/banner';
import { Text } from '../../ui/text';

/** The viewfinder and its shutter. */
export function CameraCapture({ onCapture }: { onCapture(uri: string): void }): ReactNode {
  const { t } = useTranslation();
  const { camera } = usePhoneServices();
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const handleReady = useCallback(() => setIsReady(true), []);

  function takePhoto(): void {
    setIsReady(false);
    viewfinderRef.current?.takePhoto().then(onCapture, () => {
      setHasFailed(true);
      setIsReady(true);
    });
  }

  return (
    <>
      <View className="flex-1 overflow-hidden">
        <camera.Viewfinder
          ref={viewfinderRef}
          onReady={handleReady}
          onError={() => setHasFailed(true)}
        />
      </View>
      <View className="gap-4 p-5">
        {hasFailed ? (
          <Banner tone="error" message={t('claims.camera.failed')} />
        ) : (
          <Text variant="caption" color="white" className="text-center">
            {t('claims.camera.hint')}
          </Text>
        )}
        <Pressable
          role="button"
          aria-label={t('claims.camera.shutter')}
          disabled={!isReady}
          onPress={takePhoto}
          className={`h-18 w-18 self-center rounded-full border-4 border-white p-1 active:opacity-70 ${isReady ? '' : 'opacity-50'}`}
        >
          <View className="flex-1 rounded-full bg-white" />
        </Pressable>
      </View>
    </>
  );
}
