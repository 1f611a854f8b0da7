import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { ListGroup, ListRow } from '@/components/common/list';
import { formatPhone } from '@/lib/phone';

import type { DevServer } from '../dev-server';
import { Control, ControlGroup } from './controls';
import type { Simulator } from './simulator';

const VISIBLE_MESSAGE_COUNT = 3;

export function SmsList({ devServer }: { devServer: DevServer }): ReactNode {
  const { data: messages = [] } = useQuery({
    queryKey: ['devSms'],
    queryFn: devServer.listSms,
    staleTime: 0,
    refetchInterval: 1000,
  });
  return messages.length > 0 ? (
    <ListGroup title="Latest SMS messages">
      {messages
        .slice(-VISIBLE_MESSAGE_COUNT)
        .reverse()
        .map(({ to, body }, index) => (
          <ListRow key={index} title={`To ${formatPhone(to)}`} subtitle={body} />
        ))}
    </ListGroup>
  ) : null;
}

interface PushListProps {
  simulator: Simulator;
  onClose(): void;
}

/** The push notifications that this device has received. Pressing one taps it. */
export function PushList({ simulator: { store }, onClose }: PushListProps): ReactNode {
  const messages = useStore(store, (state) => state.pushMessages);

  function tapNotification(claimId: string): void {
    store.setState({ tappedClaimId: claimId, isLocked: false });
    onClose();
  }

  return messages.length > 0 ? (
    <ListGroup title="Latest push notifications">
      {messages
        .slice(-VISIBLE_MESSAGE_COUNT)
        .reverse()
        .map(({ title, body, data }, index) => (
          <ListRow
            key={index}
            title={title}
            subtitle={body}
            onPress={() => tapNotification(data.claimId)}
          />
        ))}
    </ListGroup>
  ) : null;
}

/** What the app has passed to the phone's notification centre and dialler. */
export function PhoneOutputList({
  simulator: { store, notifier },
}: {
  simulator: Simulator;
}): ReactNode {
  const { notifications, dialedNumbers } = useStore(store);
  const contents = Object.values(notifications).filter(Boolean);
  const lastDialedNumber = dialedNumbers.at(-1);
  return (
    <>
      {contents.length > 0 || lastDialedNumber ? (
        <ListGroup title="Notifications and calls">
          {contents.map(({ title, body }) => (
            <ListRow key={title} title={title} subtitle={body} />
          ))}
          {lastDialedNumber ? <ListRow title={`Dialled ${formatPhone(lastDialedNumber)}`} /> : null}
        </ListGroup>
      ) : null}
      {notifications.crashAlert ? (
        <ControlGroup title="Notification actions">
          <Control label="Answer OK" onPress={() => notifier.pressAction('ok')} />
          <Control label="Answer help" onPress={() => notifier.pressAction('help')} />
        </ControlGroup>
      ) : null}
    </>
  );
}
