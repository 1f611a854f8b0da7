import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ErrorCode } from '@/api/api-error';
import { usePhoneServices } from '@/hooks/use-services';
import type { DocumentUpload } from '@/services/document-uploads';

import { Button, IconButton } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { THUMBNAIL_CLASSES } from './document-thumbnail';

/** Refusals of the file itself, which a retry cannot change. */
const PERMANENT_ERROR_CODES: ErrorCode[] = ['payloadTooLarge', 'unsupportedDocumentType'];

function UploadProgress({ progress }: Pick<DocumentUpload, 'progress'>): ReactNode {
  const { t } = useTranslation();
  const percent = Math.round((progress ?? 0) * 100);
  const label =
    progress === null ? t('claims.upload.waiting') : t('claims.upload.uploading', { percent });
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuenow={percent}
      className="gap-2"
    >
      <Text weight="semibold" isTabular>
        {label}
      </Text>
      <View className="h-1.5 overflow-hidden rounded-full bg-border">
        <View className="h-full bg-primary" style={{ width: `${percent}%` }} />
      </View>
    </View>
  );
}

/** A photo that is waiting, uploading or refused. */
export function UploadRow({ upload }: { upload: DocumentUpload }): ReactNode {
  const { id, uri, progress, errorCode } = upload;
  const { t } = useTranslation();
  const { documentUploads } = usePhoneServices();

  return (
    <View className="gap-3 py-3.5">
      <View className="flex-row items-center gap-3">
        <View aria-hidden className={`h-14 w-14 items-center justify-center ${THUMBNAIL_CLASSES}`}>
          {errorCode === 'unsupportedDocumentType' ? (
            <Icon icon={ImageOff} color="muted" />
          ) : (
            <Image source={uri} cachePolicy="none" style={StyleSheet.absoluteFill} />
          )}
        </View>
        <View className="flex-1">
          {errorCode ? (
            <View accessible role="alert" aria-live="polite">
              <Text weight="semibold">{t('claims.upload.failed')}</Text>
              <Text variant="caption" color="error">
                {t(`errors.${errorCode}`)}
              </Text>
            </View>
          ) : (
            <UploadProgress progress={progress} />
          )}
        </View>
        <IconButton
          icon={X}
          label={t('claims.upload.remove')}
          onPress={() => documentUploads.removeUploads((candidate) => candidate.id === id)}
          className="-mr-2"
        />
      </View>
      {errorCode && !PERMANENT_ERROR_CODES.includes(errorCode) ? (
        <Button
          label={t('claims.upload.retry')}
          icon={RotateCw}
          variant="secondary"
          size="small"
          onPress={() => documentUploads.retryUpload(id)}
        />
      ) : null}
    </View>
  );
}
