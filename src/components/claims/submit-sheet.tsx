import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '@/api/api-error';
import { useDocumentUploads } from '@/hooks/use-claim-documents';
import { useSubmitDraft } from '@/hooks/use-claims';
import type { Schemas } from '@/models';

import { Banner, ErrorBanner } from '../common/banner';
import { ConfirmSheet } from '../common/confirm-sheet';
import { CallUsBanner } from './claim-banners';

interface SubmitSheetProps {
  draft: Schemas['Claim'];
  onClose(): void;
}

export function SubmitSheet({ draft, onClose }: SubmitSheetProps): ReactNode {
  const { t } = useTranslation();
  const submission = useSubmitDraft(draft.id);
  const uploads = useDocumentUploads(draft.id);
  const failedCount = uploads.filter(({ errorCode }) => errorCode !== null).length;
  const isUploading = uploads.length > failedCount;

  return (
    <ConfirmSheet
      title={t('claims.submission.title')}
      message={
        isUploading
          ? t('claims.submission.uploading')
          : t('claims.submission.message', { count: draft.documents.length })
      }
      confirmLabel={t('claims.submission.confirm')}
      cancelLabel={t('claims.submission.cancel')}
      mutation={{ isPending: isUploading || submission.isPending, error: null }}
      onConfirm={submission.mutate}
      onClose={onClose}
    >
      {failedCount > 0 ? (
        <Banner
          tone="warning"
          message={t('claims.submission.failedUploads', { count: failedCount })}
        />
      ) : null}
      {getErrorCode(submission.error) === 'claimDeadlinePassed' ? (
        <CallUsBanner tone="error" message={t('errors.claimDeadlinePassed')} />
      ) : (
        <ErrorBanner error={submission.error} />
      )}
    </ConfirmSheet>
  );
}
