import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/models';

import { Button, IconButton } from '../../ui/button';
import { Text } from '../../ui/text';
import { DocumentImage } from './document-image';
import { MediaOverlay } from './media-overlay';
import { ZoomView } from './zoom-view';

const ZOOM_SCALE = 2.5;

function FullImage({ url, label }: { url: string; label: string }): ReactNode {
  const { t } = useTranslation();
  const [retryCount, setRetryCount] = useState(0);
  const fallback = (
    <View role="alert" className="items-center gap-4 px-5">
      <Text color="white">{t('claims.viewer.loadFailed')}</Text>
      <Button
        label={t('common.retry')}
        variant="secondary"
        onPress={() => setRetryCount(retryCount + 1)}
      />
    </View>
  );
  return (
    <DocumentImage
      key={retryCount}
      url={url}
      label={label}
      contentFit="contain"
      fallback={fallback}
    />
  );
}

interface DocumentViewerProps {
  documents: Schemas['ClaimDocument'][];
  initialIndex: number;
  onClose(): void;
}

export function DocumentViewer({
  documents,
  initialIndex,
  onClose,
}: DocumentViewerProps): ReactNode {
  const { t } = useTranslation();
  const [index, setIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const url = documents[index]?.url;
  const title = t('claims.viewer.title', { number: index + 1, total: documents.length });

  function showDocument(nextIndex: number): void {
    setIndex(nextIndex);
    setIsZoomed(false);
  }

  return (
    <MediaOverlay title={title} onClose={onClose}>
      <ZoomView scale={isZoomed ? ZOOM_SCALE : 1}>
        {url ? <FullImage key={url} url={url} label={title} /> : null}
      </ZoomView>
      <View className="flex-row justify-center gap-10 py-3">
        <IconButton
          icon={ChevronLeft}
          color="white"
          label={t('claims.viewer.previous')}
          isDisabled={index === 0}
          onPress={() => showDocument(index - 1)}
        />
        <IconButton
          icon={isZoomed ? ZoomOut : ZoomIn}
          color="white"
          label={t(isZoomed ? 'claims.viewer.zoomOut' : 'claims.viewer.zoomIn')}
          onPress={() => setIsZoomed(!isZoomed)}
        />
        <IconButton
          icon={ChevronRight}
          color="white"
          label={t('claims.viewer.next')}
          isDisabled={index >= documents.length - 1}
          onPress={() => showDocument(index + 1)}
        />
      </View>
    </MediaOverlay>
  );
}
