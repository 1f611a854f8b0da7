import { OverlayProvider } from '@gluestack-ui/core/overlay/creator';
import Wrench from 'lucide-react-native/icons/wrench';
import { type ReactNode, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Sheet } from '@/components/ui/sheet';
import { useStoreState } from '@/hooks/use-store-state';
import { isDriver } from '@/lib/roles';

import type { DevServer } from '../dev-server';
import { LoginControls, PlanControls } from './account-controls';
import { DeviceControls } from './device-controls';
import { DriveControls } from './drive-controls';
import { PhoneOutputList, PushList, SmsList } from './output-list';
import type { Simulator } from './simulator';

interface SimulatorPanelProps {
  simulator: Simulator;
  devServer: DevServer;
  /** The controls of the vendor fakes. */
  children?: ReactNode;
}

export function SimulatorPanel({ simulator, devServer, children }: SimulatorPanelProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const isDriverSignedIn = useStoreState('session', ({ user }) => isDriver(user));
  const closePanel = (): void => setIsOpen(false);

  return (
    <View className="absolute inset-0 z-50" style={styles.container}>
      <OverlayProvider>
        {/* The handle fits in the page margin, so it covers no control. */}
        <Pressable
          role="button"
          aria-label="Simulator"
          hitSlop={{ top: 12, bottom: 12, left: 4 }}
          onPress={() => setIsOpen(true)}
          className="absolute right-0 top-1/2 h-14 w-4 items-center justify-center rounded-l-lg bg-foreground"
        >
          <Icon icon={Wrench} color="background" size={12} />
        </Pressable>
        {isOpen ? (
          <Sheet title="Simulator" onClose={closePanel}>
            <PushList simulator={simulator} onClose={closePanel} />
            {isDriverSignedIn ? <DriveControls simulator={simulator} onClose={closePanel} /> : null}
            <PhoneOutputList simulator={simulator} />
            <LoginControls devServer={devServer} onClose={closePanel} />
            {isDriverSignedIn ? null : <SmsList devServer={devServer} />}
            <PlanControls devServer={devServer} />
            <DeviceControls store={simulator.store} />
            {children}
            {isDriverSignedIn ? <SmsList devServer={devServer} /> : null}
          </Sheet>
        ) : null}
      </OverlayProvider>
    </View>
  );
}

const styles = StyleSheet.create({ container: { pointerEvents: 'box-none' } });
