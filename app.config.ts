import 'tsx/cjs';

import { createExpoConfig } from './scripts/create-expo-config';
import { readAppConfig } from './src/lib/app-config';

// Stops a build that lacks the API address or the fallback number.
readAppConfig();

export default createExpoConfig(__dirname, {
  name: 'Siyeza',
  scheme: 'siyeza',
  applicationId: 'za.co.siyeza.app',
});
