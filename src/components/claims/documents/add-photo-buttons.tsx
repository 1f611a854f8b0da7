import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePickPhotos } from '@/hooks/use-claim-documents';
import type { DraftFormState } from '@/hooks/use-draft-form';
import { usePhoneServices } from '@/hooks/use-services';

import { Banner } from '../../common/banner';
import { Button } from '../../ui/button';
import { Text } from '../../ui/text';
import { DocumentCamera } from './document-camera';

interface AddPhotoButtonsProps {
  form: DraftFormState;
  /** How many more documents the claim can take. */
  remainingCount: number;
}

/**
 * Each button saves the draft first, because an upload needs its ID and because Android may end
 * the process while the picker is open.
 */
export function AddPhotoButtons({ form, remainingCount }: AddPhotoButtonsProps): ReactNode {
  const { t } = useTranslation();
  const { documentUploads } = usePhoneServices();
  const picking = usePickPhotos();
  const [cameraClaimId, setCameraClaimId] = useState<string>();
  const closeCamera = (): void => setCameraClaimId(undefined);

  function getDisabledReason(): string | undefined {
    if (!form.accidentDate) return t('claims.documents.dateRequired');
    if (remainingCount <= 0) return t('claims.documents.full');
  }

  const disabledReason = getDisabledReason();
  const buttonProps = {
    variant: 'secondary',
    size: 'small',
    isDisabled: disabledReason !== undefined || form.isSaving || picking.isPending,
    accessibilityHint: disabledReason,
    className: 'grow',
  } as const;

  return (
    <>
      {picking.isError ? <Banner tone="error" message={t('claims.documents.pickFailed')} /> : null}
      <View className="flex-row flex-wrap gap-2">
        <Button
          {...buttonProps}
          label={t('claims.documents.takePhoto')}
          icon={Camera}
          onPress={() => form.saveDraft(setCameraClaimId)}
        />
        <Button
          {...buttonProps}
          label={t('claims.documents.choosePhotos')}
          icon={Images}
          onPress={() =>
            form.saveDraft((claimId) => picking.mutate({ claimId, maxCount: remainingCount }))
          }
        />
      </View>
      {disabledReason ? (
        <Text variant="caption" color="muted">
          {disabledReason}
        </Text>
      ) : null}
      {cameraClaimId ? (
        <DocumentCamera
          onAccept={(uri) => {
            documentUploads.addPhoto(cameraClaimId, uri);
            closeCamera();
          }}
          onClose={closeCamera}
        />
      ) : null}
    </>
  );
}
