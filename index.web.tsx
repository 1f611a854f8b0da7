import { registerRootComponent } from 'expo';
import { fetch } from 'expo/fetch';
import Constants from 'expo-constants';

import { createBrowserTokenStorage } from '@/adapters/browser-token-storage';
import { systemClock } from '@/adapters/clock';
import { systemDialer } from '@/adapters/dialer';
import { appLifecycle } from '@/adapters/lifecycle';
import { createNetwork } from '@/adapters/network';
import { createSoundPlayer } from '@/adapters/sound-player';
import { unavailableVoiceCall } from '@/adapters/voice-call';
import { parseAppConfig } from '@/lib/app-config';
import { Root } from '@/root';
import { createServices } from '@/services';

const config = parseAppConfig(Constants.expoConfig?.extra);

const services = createServices({
  config,
  clock: systemClock,
  fetch,
  storage: sessionStorage,
  tokenStorage: createBrowserTokenStorage(sessionStorage),
  lifecycle: appLifecycle,
  network: createNetwork(config.apiUrl),
  dialer: systemDialer,
  voiceCall: unavailableVoiceCall,
  soundPlayer: createSoundPlayer(),
  phone: null,
});

registerRootComponent(() => <Root services={services} />);
