import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '@/api/api-error';
import { useReviewClaim } from '@/hooks/use-claims';
import { optionalNoteFormSchema, requiredNoteFormSchema } from '@/lib/validation/claim';
import type { Schemas } from '@/models';

import { ErrorBanner } from '../../common/banner';
import { FormField } from '../../common/form-field';
import { Button } from '../../ui/button';
import { Text } from '../../ui/text';

const NEXT_STATUSES = {
  addNote: null,
  reject: 'rejected',
  startReview: 'inReview',
  lodge: 'lodged',
  settle: 'settled',
} as const;

export type ReviewAction = keyof typeof NEXT_STATUSES;

export interface ReviewRequest {
  action: ReviewAction;
  /** The status that the handler saw when choosing the action. */
  expectedStatus: Schemas['ClaimStatus'];
}

interface ReviewFormProps extends ReviewRequest {
  claimId: string;
  initialNote: string;
  onNoteChange(note: string): void;
  onSuccess(): void;
  onClose(): void;
}

export function ReviewForm(props: ReviewFormProps): ReactNode {
  const { claimId, action, expectedStatus, initialNote, onNoteChange, onSuccess, onClose } = props;
  const { t } = useTranslation();
  const review = useReviewClaim(claimId);
  const status = NEXT_STATUSES[action];
  const isNoteRequired = action === 'addNote' || action === 'reject';
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(isNoteRequired ? requiredNoteFormSchema : optionalNoteFormSchema),
    defaultValues: { note: initialNote },
  });
  const typedNote = useWatch({ control, name: 'note' });

  useEffect(() => onNoteChange(typedNote), [onNoteChange, typedNote]);

  return (
    <>
      {status ? <Text color="muted">{t('claims.review.statusWarning')}</Text> : null}
      <FormField
        control={control}
        name="note"
        label={t(`claims.review.${action}.label`)}
        hint={t('claims.review.hint')}
        autoComplete="off"
        autoFocus={isNoteRequired}
        multiline
      />
      <ErrorBanner error={review.error} />
      {getErrorCode(review.error) === 'staleClaimStatus' ? (
        <Button label={t('claims.review.viewClaim')} variant="secondary" onPress={onClose} />
      ) : (
        <Button
          label={t(`claims.review.${action}.confirm`)}
          variant={action === 'reject' ? 'emergency' : 'primary'}
          isLoading={review.isPending}
          onPress={handleSubmit(({ note }) =>
            review.mutate({ status, expectedStatus, note }, { onSuccess }),
          )}
        />
      )}
    </>
  );
}
