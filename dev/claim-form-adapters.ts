import { Asset } from 'expo-asset';
import { Platform } from 'react-native';

import type { PhoneAdapters } from '@/adapters';
import { deviceCamera } from '@/adapters/camera';
import { androidDatePicker, iosDatePicker } from '@/adapters/date-picker';
import { devicePhotoFiles, type PhotoFiles } from '@/adapters/photo-files';
import { systemPhotoLibrary } from '@/adapters/photo-library';

import { browserDatePicker } from './fakes/browser-date-picker';
import { browserPhotoFiles } from './fakes/browser-photo-files';
import { createFakeCamera } from './fakes/camera';
import type { SimulatorStore } from './simulator/state';

const SAMPLE_DOCUMENT = require('../server/dev/seed/sample-document.png');

/** An upload does not go through `fetch`, so it needs its own simulated failure. */
function applyAirplaneMode(store: SimulatorStore, photoFiles: PhotoFiles): PhotoFiles {
  return {
    ...photoFiles,
    uploadFile: (uri, options) =>
      store.getState().isOnline
        ? photoFiles.uploadFile(uri, options)
        : Promise.reject(new Error('The upload failed in simulated airplane mode')),
  };
}

/** The real libraries on a phone, and stand-ins for those that a browser lacks. */
export function createClaimFormAdapters(
  store: SimulatorStore,
): Pick<PhoneAdapters, 'camera' | 'photoLibrary' | 'photoFiles' | 'datePicker'> {
  if (Platform.OS === 'web') {
    return {
      camera: createFakeCamera(store, Asset.fromModule(SAMPLE_DOCUMENT).uri),
      photoLibrary: systemPhotoLibrary,
      photoFiles: applyAirplaneMode(store, browserPhotoFiles),
      datePicker: browserDatePicker,
    };
  }
  return {
    camera: deviceCamera,
    photoLibrary: systemPhotoLibrary,
    photoFiles: applyAirplaneMode(store, devicePhotoFiles),
    datePicker: Platform.OS === 'android' ? androidDatePicker : iosDatePicker,
  };
}
