import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCameraPermission } from '@/hooks/use-camera-permission';
import { usePhoneServices } from '@/hooks/use-services';
import { runDetached } from '@/lib/logging';

import { ConfirmSheet } from '../../common/confirm-sheet';
import { Button } from '../../ui/button';
import { Text } from '../../ui/text';
import { CameraCapture } from './camera-capture';
import { MediaOverlay } from './media-overlay';

interface PhotoReviewProps {
  uri: string;
  onRetake(): void;
  onAccept(): void;
}

function PhotoReview({ uri, onRetake, onAccept }: PhotoReviewProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Image
        source={uri}
        accessibilityLabel={t('claims.camera.photo')}
        contentFit="contain"
        cachePolicy="none"
        style={{ flex: 1 }}
      />
      <View className="w-full max-w-xl gap-4 self-center p-5">
        <Text role="status" variant="caption" color="white" className="text-center">
          {t('claims.camera.review')}
        </Text>
        <View className="flex-row gap-2">
          <Button
            label={t('claims.camera.retake')}
            variant="secondary"
            onPress={onRetake}
            className="flex-1"
          />
          <Button label={t('claims.camera.use')} onPress={onAccept} className="flex-1" />
        </View>
      </View>
    </>
  );
}

interface DocumentCameraProps {
  onAccept(uri: string): void;
  onClose(): void;
}

/** Asks for the camera permission, takes a photo, and lets the user check it. */
export function DocumentCamera({ onAccept, onClose }: DocumentCameraProps): ReactNode {
  const { t } = useTranslation();
  const { photoFiles } = usePhoneServices();
  const { permission, requestPermission } = useCameraPermission();
  const [photoUri, setPhotoUri] = useState<string>();

  function discardPhoto(): void {
    if (photoUri) {
      runDetached('Photo deletion', () => photoFiles.deleteCachedFile(photoUri));
      setPhotoUri(undefined);
    }
  }

  function closeCamera(): void {
    discardPhoto();
    onClose();
  }

  if (permission === undefined) {
    return null;
  }
  if (permission !== 'granted') {
    return (
      <ConfirmSheet
        title={t(`claims.camera.${permission}.title`)}
        message={t(`claims.camera.${permission}.message`)}
        confirmLabel={t(`claims.camera.${permission}.action`)}
        onConfirm={requestPermission}
        onClose={onClose}
      />
    );
  }
  return (
    <MediaOverlay title={t('claims.camera.title')} onClose={closeCamera}>
      {photoUri ? (
        <PhotoReview uri={photoUri} onRetake={discardPhoto} onAccept={() => onAccept(photoUri)} />
      ) : (
        <CameraCapture onCapture={setPhotoUri} />
      )}
    </MediaOverlay>
  );
}
