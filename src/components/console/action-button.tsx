import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useNextStep } from '@/hooks/use-next-step';
import { useStoreState } from '@/hooks/use-store-state';
import { findBlockReason, type NextStep } from '@/lib/console/next-step';
import type { Schemas } from '@/models';

import { Button, type ButtonProps } from '../ui/button';
import { Text } from '../ui/text';

type Action = Schemas['IncidentAction'];

const MAIN_ACTIONS: Partial<Record<NextStep, Action>> = {
  call: 'call',
  callBack: 'call',
  callAgain: 'call',
  assess: 'markConfirmed',
  dispatchConfirmed: 'dispatch',
  dispatchUnanswered: 'dispatch',
};

interface ActionButtonProps extends Pick<ButtonProps, 'icon' | 'isLoading' | 'onPress'> {
  incident: Schemas['Incident'];
  action: Action;
}

/**
 * Emphasized when the action is the next step. A disabled action says why, except at phone width,
 * where it is hidden to leave room for the incident.
 */
export function ActionButton({ incident, action, ...buttonProps }: ActionButtonProps): ReactNode {
  const { t } = useTranslation();
  const isOnCall = useStoreState('call', ({ call }) => call !== null && call.status !== 'incoming');
  const reason =
    action === 'call' && isOnCall ? 'callInProgress' : findBlockReason(incident, action);
  const isMainAction = MAIN_ACTIONS[useNextStep(incident)] === action && !reason;
  const mainVariant = action === 'dispatch' ? 'emergency' : 'primary';
  const reasonText = reason && t(`console.blockReasons.${reason}`);
  return (
    <View className={`min-w-[30%] grow gap-0.5 sm:flex xl:min-w-0 ${reason ? 'hidden' : 'flex'}`}>
      <Button
        {...buttonProps}
        label={t(`console.actions.${action}`)}
        variant={isMainAction ? mainVariant : 'secondary'}
        size="small"
        isDisabled={reason !== undefined}
        accessibilityHint={reasonText}
      />
      <Text
        variant="small"
        color="muted"
        className="hidden min-h-[18px] self-center text-center sm:flex"
      >
        {reasonText}
      </Text>
    </View>
  );
}
