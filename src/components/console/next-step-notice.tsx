import type { LucideIcon } from 'lucide-react-native';
import Ambulance from 'lucide-react-native/icons/ambulance';
import Headset from 'lucide-react-native/icons/headset';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';
import PhoneMissed from 'lucide-react-native/icons/phone-missed';
import PhoneOutgoing from 'lucide-react-native/icons/phone-outgoing';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIncidentAction } from '@/hooks/use-incident-handling';
import { useNextStep } from '@/hooks/use-next-step';
import { useStoreState } from '@/hooks/use-store-state';
import { getUserLabel } from '@/lib/console/incident-fields';
import type { NextStep } from '@/lib/console/next-step';
import { formatPhone } from '@/lib/phone';
import type { Tone } from '@/lib/theme';
import type { Schemas } from '@/models';

import { ErrorBanner } from '../common/banner';
import { Notice } from './notice';

const STEP_STYLES: Record<NextStep, { icon: LucideIcon; tone: Tone }> = {
  call: { icon: Phone, tone: 'error' },
  callBack: { icon: Phone, tone: 'error' },
  awaitAnswer: { icon: PhoneOutgoing, tone: 'muted' },
  recordOutcome: { icon: PhoneOutgoing, tone: 'warning' },
  callAgain: { icon: PhoneMissed, tone: 'warning' },
  assess: { icon: Headset, tone: 'muted' },
  dispatchConfirmed: { icon: TriangleAlert, tone: 'error' },
  dispatchUnanswered: { icon: TriangleAlert, tone: 'error' },
  findLocation: { icon: MapPinOff, tone: 'error' },
  giveGuidance: { icon: Headset, tone: 'warning' },
  handOver: { icon: Ambulance, tone: 'primary' },
};

/** Tells the assignee what to do now. */
export function NextStepNotice({ incident }: { incident: Schemas['Incident'] }): ReactNode {
  const { t } = useTranslation();
  const step = useNextStep(incident);
  const { mutate, isPending, error } = useIncidentAction(incident.id);
  const isRingingInApp = useStoreState(
    'call',
    ({ call }) => call?.incidentId === incident.id && call.status !== 'connected',
  );
  const hasDropped = useStoreState('call', (state) => state.droppedIncidentId === incident.id);
  const values = {
    name: getUserLabel(incident),
    phone: formatPhone(incident.userPhone ?? ''),
    provider: incident.providerName,
  };
  // The app cannot tell that a call on the phone line was answered, or that the user rang back.
  const offersAnswer = !isRingingInApp && incident.allowedActions.includes('markAnswered');
  const answerAction = {
    label: t('console.actions.markAnswered'),
    isLoading: isPending,
    onPress: () => mutate({ action: 'markAnswered' }),
  };

  return (
    <>
      {incident.userResponse === 'ok' ? (
        <Notice icon={MessageSquare} tone="warning" message={t('console.detail.lateOk', values)} />
      ) : null}
      {hasDropped ? (
        <Notice icon={PhoneMissed} tone="warning" message={t('console.call.dropped')} />
      ) : null}
      <Notice
        {...STEP_STYLES[step]}
        message={t(`console.nextStep.${step}`, values)}
        action={offersAnswer ? answerAction : undefined}
      />
      <ErrorBanner error={error} />
    </>
  );
}
