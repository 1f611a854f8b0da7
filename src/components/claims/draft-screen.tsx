import Paperclip from 'lucide-react-native/icons/paperclip';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type DraftFormOptions, useDraftForm } from '@/hooks/use-draft-form';
import { useStoreState } from '@/hooks/use-store-state';

import { Banner } from '../common/banner';
import { DiscardChangesGuard } from '../common/discard-changes-guard';
import { navigateBack, Screen } from '../common/screen';
import { Text } from '../ui/text';
import { PlanRequiredBanner } from './claim-banners';
import { DeleteDraftButton } from './delete-draft-button';
import { DraftDocuments } from './documents/draft-documents';
import { DraftFields } from './draft-fields';
import { DraftFooter } from './draft-footer';

/** The form of a new claim or a saved draft. */
export function DraftScreen(props: DraftFormOptions): ReactNode {
  const { draft, initialInput } = props;
  const { t } = useTranslation();
  const hasActiveEntitlement = useStoreState('session', ({ entitlement }) => entitlement?.active);
  const form = useDraftForm(props);
  const [isDeleted, setIsDeleted] = useState(false);

  useEffect(() => {
    if (isDeleted) {
      navigateBack();
    }
  }, [isDeleted]);

  return (
    <Screen
      title={t(draft ? 'claims.form.draftTitle' : 'claims.form.newTitle')}
      onBack={navigateBack}
      headerAction={
        draft ? <DeleteDraftButton claimId={draft.id} onDeleted={() => setIsDeleted(true)} /> : null
      }
      footer={<DraftFooter draft={draft} form={form} />}
    >
      {hasActiveEntitlement ? null : <PlanRequiredBanner />}
      <Text color="muted">{t('claims.form.free')}</Text>
      {initialInput.incidentId ? (
        <Banner tone="muted" icon={Paperclip} message={t('claims.form.linkedCrash')} />
      ) : null}
      <DraftFields control={form.control} />
      <DraftDocuments draft={draft} form={form} />
      <DiscardChangesGuard hasChanges={form.hasChanges && !isDeleted} />
    </Screen>
  );
}
