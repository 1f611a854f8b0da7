import { useKeepAwake } from 'expo-keep-awake';
import { Slot, usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useNewIncidentSound } from '@/hooks/use-incident-queue';

import { CallBar } from './call-bar';
import { IncidentQueue } from './incident-queue';

/** The queue beside the selected incident from the `lg` breakpoint, and one of them below it. */
export function QueueLayout(): ReactNode {
  // After a reload, useGlobalSearchParams keeps the first URL's incidentId on every route.
  const [, incidentId] = usePathname().split('/incidents/');
  const { bottom, left, right } = useSafeAreaInsets();
  useNewIncidentSound();
  // A tablet that sleeps loses the event stream, and with it every new incident.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingBottom: bottom, paddingLeft: left, paddingRight: right }}
    >
      <CallBar selectedId={incidentId} />
      <View className="flex-1 flex-row">
        <View className={`w-full lg:flex lg:w-80 ${incidentId ? 'hidden' : 'flex'}`}>
          <IncidentQueue selectedId={incidentId} />
        </View>
        <View className={`flex-1 lg:flex ${incidentId ? 'flex' : 'hidden'}`}>
          <Slot />
        </View>
      </View>
    </View>
  );
}
