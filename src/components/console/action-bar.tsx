import Ambulance from 'lucide-react-native/icons/ambulance';
import Phone from 'lucide-react-native/icons/phone';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useCallUser, useIncidentAction } from '@/hooks/use-incident-handling';
import type { Schemas } from '@/models';

import { ErrorBanner } from '../common/banner';
import { ActionButton } from './action-button';
import { CloseReasonSheet } from './close-reason-sheet';
import { DispatchSheet } from './dispatch-sheet';
import { EndIncidentSheet } from './end-incident-sheet';

type SheetAction = 'markFalseAlarm' | 'dispatch' | 'close' | 'closeWithoutDispatch';

/** The assignee's actions. The server's transition table decides which are enabled. */
export function ActionBar({ incident }: { incident: Schemas['Incident'] }): ReactNode {
  const callUser = useCallUser();
  const recordOutcome = useIncidentAction(incident.id);
  const [sheetAction, setSheetAction] = useState<SheetAction | null>(null);
  const sheetProps = { incident, onClose: () => setSheetAction(null) };
  const latestMutation =
    callUser.submittedAt > recordOutcome.submittedAt ? callUser : recordOutcome;
  const closeAction = incident.allowedActions.includes('closeWithoutDispatch')
    ? 'closeWithoutDispatch'
    : 'close';

  return (
    <View className="gap-2">
      <ErrorBanner error={latestMutation.error} />
      <View className="flex-row flex-wrap gap-2 sm:gap-y-1">
        <ActionButton
          incident={incident}
          action="call"
          icon={Phone}
          isLoading={callUser.isPending}
          onPress={() => callUser.mutate(incident)}
        />
        {(['markConfirmed', 'markNoAnswer'] as const).map((action) => (
          <ActionButton
            key={action}
            incident={incident}
            action={action}
            isLoading={recordOutcome.isPending && recordOutcome.variables.action === action}
            onPress={() => recordOutcome.mutate({ action })}
          />
        ))}
        {(['markFalseAlarm', 'dispatch', closeAction] as const).map((action) => (
          <ActionButton
            key={action}
            incident={incident}
            action={action}
            icon={action === 'dispatch' ? Ambulance : undefined}
            onPress={() => setSheetAction(action)}
          />
        ))}
      </View>
      <DispatchSheet {...sheetProps} isOpen={sheetAction === 'dispatch'} />
      <CloseReasonSheet {...sheetProps} isOpen={sheetAction === 'closeWithoutDispatch'} />
      {sheetAction === 'close' || sheetAction === 'markFalseAlarm' ? (
        <EndIncidentSheet {...sheetProps} action={sheetAction} />
      ) : null}
    </View>
  );
}
