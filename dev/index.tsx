import { registerRootComponent } from 'expo';
import { fetch } from 'expo/fetch';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import { createBrowserTokenStorage } from '@/adapters/browser-token-storage';
import { createMmkvStorage } from '@/adapters/key-value-storage';
import { createSoundPlayer } from '@/adapters/sound-player';
import { createSecureTokenStorage } from '@/adapters/token-storage';
import { Root } from '@/root';
import { createServices } from '@/services';

import { createClaimFormAdapters } from './claim-form-adapters';
import { createDevServer } from './dev-server';
import { createSimulatedAdapters, createSimulatedPhoneAdapters } from './fakes';
import { createFakeBilling } from './fakes/billing';
import { startPushPolling } from './fakes/push';
import { createFakeVoiceCall } from './fakes/voice-call';
import { BillingControls } from './simulator/billing-controls';
import { CallControls } from './simulator/call-controls';
import { createSimulator } from './simulator/simulator';
import { SimulatorPanel } from './simulator/simulator-panel';

// With sessionStorage, each browser tab is its own device.
const isBrowser = Platform.OS === 'web';
const storage = isBrowser ? sessionStorage : createMmkvStorage();
const tokenStorage = isBrowser ? createBrowserTokenStorage(storage) : createSecureTokenStorage();

// Each browser test starts its own server and stores the address as devServerUrl.
const devServer = createDevServer(tokenStorage, storage.getItem('devServerUrl') ?? undefined);
const simulator = createSimulator(storage);
const billing = createFakeBilling(devServer.setEntitlement);
const voiceCall = createFakeVoiceCall(simulator.store, devServer, randomUUID());
startPushPolling(simulator.store, devServer);

const services = createServices({
  ...createSimulatedAdapters(simulator, fetch),
  config: { apiUrl: devServer.url, fallbackNumber: '+27825550911' },
  storage,
  tokenStorage,
  voiceCall,
  soundPlayer: createSoundPlayer(),
  phone: {
    ...createSimulatedPhoneAdapters(simulator, devServer.deliverSms),
    ...createClaimFormAdapters(simulator.store),
    createBilling: billing.createBilling,
    generateId: randomUUID,
  },
});

registerRootComponent(() => (
  <Root services={services}>
    <SimulatorPanel simulator={simulator} devServer={devServer}>
      <BillingControls billing={billing} />
      <CallControls voiceCall={voiceCall} />
    </SimulatorPanel>
  </Root>
));
