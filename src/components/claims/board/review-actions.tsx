import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/models';

import { Button, type ButtonProps } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { type ReviewAction, ReviewForm, type ReviewRequest } from './review-form';

const BUTTONS: { action: ReviewAction; variant: ButtonProps['variant'] }[] = [
  { action: 'reject', variant: 'destructive' },
  { action: 'addNote', variant: 'secondary' },
  { action: 'startReview', variant: 'primary' },
  { action: 'lodge', variant: 'primary' },
  { action: 'settle', variant: 'primary' },
];

/** A button for each action that the server allows. */
export function ReviewActions({ claim }: { claim: Schemas['Claim'] }): ReactNode {
  const { t } = useTranslation();
  const [request, setRequest] = useState<ReviewRequest | null>(null);
  // Kept outside the sheet, so that a typed note survives closing it.
  const [note, setNote] = useState('');
  const closeSheet = (): void => setRequest(null);

  function handleSuccess(): void {
    closeSheet();
    setNote('');
  }

  return (
    <View className="flex-row flex-wrap justify-end gap-2">
      {BUTTONS.filter(({ action }) => claim.allowedActions.includes(action)).map(
        ({ action, variant }) => (
          <Button
            key={action}
            label={t(`claims.review.${action}.action`)}
            variant={variant}
            size="small"
            onPress={() => setRequest({ action, expectedStatus: claim.status })}
            className="grow sm:min-w-40 sm:grow-0"
          />
        ),
      )}
      {request ? (
        <Sheet title={t(`claims.review.${request.action}.title`)} onClose={closeSheet}>
          <ReviewForm
            {...request}
            claimId={claim.id}
            initialNote={note}
            onNoteChange={setNote}
            onSuccess={handleSuccess}
            onClose={closeSheet}
          />
        </Sheet>
      ) : null}
    </View>
  );
}
