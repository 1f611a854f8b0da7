import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useDocumentSource } from '@/hooks/use-claim-documents';
import { usePalette } from '@/hooks/use-theme';

import { Icon } from '../../ui/icon';

interface DocumentImageProps {
  url: string;
  label: string;
  contentFit: 'cover' | 'contain';
  /** Shown when the image cannot be downloaded or decoded. */
  fallback?: ReactNode;
}

/** Fills its parent with a stored document. The image is never cached on disk. */
export function DocumentImage(props: DocumentImageProps): ReactNode {
  const { url, label, contentFit, fallback = <Icon icon={ImageOff} color="muted" /> } = props;
  const { t } = useTranslation();
  const palette = usePalette();
  const source = useDocumentSource(url);
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');

  return (
    <View className="flex-1 items-center justify-center">
      {status === 'loading' ? (
        <ActivityIndicator aria-label={t('common.loading')} color={palette.outline} />
      ) : null}
      {status === 'failed' ? fallback : null}
      {source && status !== 'failed' ? (
        <Image
          source={source}
          accessibilityLabel={label}
          contentFit={contentFit}
          cachePolicy="memory"
          onLoad={() => setStatus('loaded')}
          onError={() => setStatus('failed')}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}
