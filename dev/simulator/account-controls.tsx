import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { requestCode } from '@/api/auth';
import { ErrorBanner } from '@/components/common/banner';
import { useServices } from '@/hooks/use-services';
import { useStoreState } from '@/hooks/use-store-state';
import { isDriver } from '@/lib/roles';
import { extractCode } from '@/lib/validation/sign-in';
import { endOnboarding } from '@/stores/onboarding';

import type { DevServer } from '../dev-server';
import { TEST_LOGINS } from '../test-logins';
import { Control, ControlGroup } from './controls';

interface LoginControlsProps {
  devServer: DevServer;
  onClose(): void;
}

/** Signs in through the real routes, with the code from the fake SMS, and skips onboarding. */
export function LoginControls({ devServer, onClose }: LoginControlsProps): ReactNode {
  const { api, session, stores } = useServices();
  const currentPhone = useStoreState('session', ({ user }) => user?.phone);
  const signIn = useMutation({
    async mutationFn(phone: string) {
      await requestCode(api, phone);
      const message = (await devServer.listSms()).findLast(({ to }) => to === phone);
      await session.signIn(phone, extractCode(message?.body ?? ''));
      endOnboarding(stores.onboarding);
    },
    onSuccess: onClose,
  });

  return (
    <>
      <ControlGroup title="Test logins">
        {Object.entries(TEST_LOGINS).map(([label, phone]) => (
          <Control
            key={phone}
            label={label}
            isSelected={phone === currentPhone}
            onPress={() => signIn.mutate(phone)}
          />
        ))}
      </ControlGroup>
      <ErrorBanner error={signIn.error} />
    </>
  );
}

export function PlanControls({ devServer }: { devServer: DevServer }): ReactNode {
  const { user, entitlement } = useStoreState('session', (state) => state);
  if (!isDriver(user)) {
    return null;
  }
  const activePlanId = entitlement?.active ? entitlement.planId : null;
  return (
    <ControlGroup title="Plan">
      <Control
        label="Grant Individual"
        isSelected={activePlanId === 'individual'}
        onPress={() => devServer.setEntitlement('individual', true)}
      />
      <Control
        label="Grant Family"
        isSelected={activePlanId === 'family'}
        onPress={() => devServer.setEntitlement('family', true)}
      />
      <Control
        label="Lapse the plan"
        onPress={() => devServer.setEntitlement(entitlement?.planId ?? 'individual', false)}
      />
    </ControlGroup>
  );
}
