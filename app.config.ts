import 'tsx/cjs';

import { z } from 'zod';

import { createExpoConfig } from './scripts/create-expo-config';
import { parseAppConfig } from './src/lib/app-config';

// Stops a build that lacks the API address or the fallback number.
const appConfig = parseAppConfig({
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  fallbackNumber: process.env.EXPO_PUBLIC_FALLBACK_NUMBER,
});

const buildEnvironment = z
  .object({
    BUILD_NUMBER: z.coerce.number().int().positive().optional(),
    GOOGLE_SERVICES_FILE: z.string().optional(),
  })
  .parse(process.env);

export default {
  ...createExpoConfig({
    name: 'Siyeza',
    scheme: 'siyeza',
    applicationId: 'za.co.siyeza.app',
    buildNumber: buildEnvironment.BUILD_NUMBER,
    googleServicesFile: buildEnvironment.GOOGLE_SERVICES_FILE,
  }),
  extra: appConfig,
};
