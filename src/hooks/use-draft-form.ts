import { zodResolver } from '@hookform/resolvers/zod';
import { type Control, useForm, useWatch } from 'react-hook-form';

import { createDraftSchema, type DraftValues, listMissingFields } from '@/lib/validation/claim';
import type { Schemas } from '@/models';

import { useSaveDraft } from './use-claims';
import { useToday } from './use-today';

export interface DraftFormOptions {
  /** Undefined until a new claim is first saved. */
  draft: Schemas['Claim'] | undefined;
  initialInput: Schemas['ClaimInput'];
  onSaved?(claimId: string): void;
}

export interface DraftFormState {
  control: Control<DraftValues>;
  accidentDate: string;
  hasChanges: boolean;
  hasDateError: boolean;
  isSaving: boolean;
  saveError: Error | null;
  /** Validates the form and saves any changes. Calls `onSuccess` once the server has the draft. */
  saveDraft(onSuccess?: (claimId: string) => void): void;
  /** As saveDraft, but also requires the fields that a draft may leave blank. */
  saveCompleteDraft(onSuccess: () => void): void;
}

export function useDraftForm({ draft, initialInput, onSaved }: DraftFormOptions): DraftFormState {
  const { incidentId, accidentDate, place, injuries } = initialInput;
  const saving = useSaveDraft(draft?.id);
  const form = useForm({
    resolver: zodResolver(createDraftSchema(useToday())),
    defaultValues: { accidentDate, place, injuries },
    mode: 'onChange',
  });
  const { isDirty, errors } = form.formState;

  function saveValues(values: DraftValues, onSuccess?: (claimId: string) => void): void {
    if (draft && !isDirty) {
      onSuccess?.(draft.id);
      return;
    }
    const typedValues = form.getValues();
    saving.mutate(
      { ...values, incidentId },
      {
        onSuccess({ id }) {
          // keepValues preserves what was typed during the request.
          form.reset(typedValues, { keepValues: true });
          onSaved?.(id);
          onSuccess?.(id);
        },
      },
    );
  }

  function saveCompleteValues(values: DraftValues, onSuccess: () => void): void {
    const missingFields = listMissingFields(values);
    missingFields.forEach((name, index) =>
      form.setError(
        name,
        { message: `claims.form.${name}.required` },
        { shouldFocus: index === 0 },
      ),
    );
    if (missingFields.length === 0) {
      saveValues(values, onSuccess);
    }
  }

  return {
    control: form.control,
    accidentDate: useWatch({ control: form.control, name: 'accidentDate' }),
    hasChanges: isDirty,
    hasDateError: errors.accidentDate !== undefined,
    isSaving: saving.isPending,
    saveError: saving.error,
    saveDraft: (onSuccess) => void form.handleSubmit((values) => saveValues(values, onSuccess))(),
    saveCompleteDraft: (onSuccess) =>
      void form.handleSubmit((values) => saveCompleteValues(values, onSuccess))(),
  };
}
