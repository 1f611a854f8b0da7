import { registerRootComponent } from 'expo';
import { fetch } from 'expo/fetch';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';

import { createAndroidSensorSource } from '@/adapters/android-sensor-source';
import { deviceBattery } from '@/adapters/battery';
import { createOperatorBilling } from '@/adapters/billing';
import { deviceCamera } from '@/adapters/camera';
import { systemClock } from '@/adapters/clock';
import { androidDatePicker, iosDatePicker } from '@/adapters/date-picker';
import { systemDialer } from '@/adapters/dialer';
import { createIosSensorSource } from '@/adapters/ios-sensor-source';
import { createMmkvStorage } from '@/adapters/key-value-storage';
import { appLifecycle } from '@/adapters/lifecycle';
import { createNetwork } from '@/adapters/network';
import { createNotifier } from '@/adapters/notifier';
import { createPermissions } from '@/adapters/permissions';
import { devicePhotoFiles } from '@/adapters/photo-files';
import { systemPhotoLibrary } from '@/adapters/photo-library';
import { devicePositionSource } from '@/adapters/position-source';
import { createPush } from '@/adapters/push';
import { createSmsSender } from '@/adapters/sms-sender';
import { createSoundPlayer } from '@/adapters/sound-player';
import { createSecureTokenStorage } from '@/adapters/token-storage';
import { unavailableVoiceCall } from '@/adapters/voice-call';
import { parseAppConfig } from '@/lib/app-config';
import { createI18n } from '@/lib/i18n';
import { Root } from '@/root';
import { createServices } from '@/services';

import { requireDeviceModule } from './modules/siyeza-device';

const config = parseAppConfig(Constants.expoConfig?.extra);
const deviceModule = requireDeviceModule();
const { t } = createI18n();

// The services start while this file loads, because a launch in the background may mount no screen.
const services = createServices({
  config,
  clock: systemClock,
  fetch,
  storage: createMmkvStorage(),
  tokenStorage: createSecureTokenStorage(),
  lifecycle: appLifecycle,
  network: createNetwork(config.apiUrl),
  dialer: systemDialer,
  voiceCall: unavailableVoiceCall,
  soundPlayer: createSoundPlayer(),
  phone: {
    sensorSource:
      deviceModule.platform === 'android'
        ? createAndroidSensorSource(deviceModule, t)
        : createIosSensorSource(deviceModule),
    permissions: createPermissions(deviceModule, appLifecycle),
    battery: deviceBattery,
    positionSource: devicePositionSource,
    notifier: createNotifier(t),
    smsSender: createSmsSender(deviceModule, appLifecycle),
    push: createPush(t),
    camera: deviceCamera,
    photoLibrary: systemPhotoLibrary,
    photoFiles: devicePhotoFiles,
    datePicker: deviceModule.platform === 'android' ? androidDatePicker : iosDatePicker,
    createBilling: createOperatorBilling,
    generateId: randomUUID,
  },
});

registerRootComponent(() => <Root services={services} />);
