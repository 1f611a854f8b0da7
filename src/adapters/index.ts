import type { AppConfig } from '@/lib/app-config';

import type { Battery } from './battery';
import type { BillingFactory } from './billing';
import type { Camera } from './camera';
import type { Clock } from './clock';
import type { DatePicker } from './date-picker';
import type { Dialer } from './dialer';
import type { Fetch } from './http';
import type { KeyValueStorage } from './key-value-storage';
import type { Lifecycle } from './lifecycle';
import type { Network } from './network';
import type { Notifier } from './notifier';
import type { Permissions } from './permissions';
import type { PhotoFiles } from './photo-files';
import type { PhotoLibrary } from './photo-library';
import type { PositionSource } from './position-source';
import type { Push } from './push';
import type { SensorSource } from './sensor-source';
import type { SmsSender } from './sms-sender';
import type { SoundPlayer } from './sound-player';
import type { TokenStorage } from './token-storage';
import type { VoiceCall } from './voice-call';

/** What only a driver's phone needs. */
export interface PhoneAdapters {
  sensorSource: SensorSource;
  permissions: Permissions;
  battery: Battery;
  positionSource: PositionSource;
  notifier: Notifier;
  smsSender: SmsSender;
  push: Push;
  camera: Camera;
  photoLibrary: PhotoLibrary;
  photoFiles: PhotoFiles;
  datePicker: DatePicker;
  createBilling: BillingFactory;
  generateId(): string;
}

/** What an entry point passes to createServices. */
export interface Adapters {
  config: AppConfig;
  clock: Clock;
  fetch: Fetch;
  storage: KeyValueStorage;
  tokenStorage: TokenStorage;
  lifecycle: Lifecycle;
  network: Network;
  dialer: Dialer;
  voiceCall: VoiceCall;
  soundPlayer: SoundPlayer;
  /** Null in the web console. */
  phone: PhoneAdapters | null;
}
