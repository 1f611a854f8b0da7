import 'tsx/cjs';

import { createExpoConfig } from '../scripts/create-expo-config';

export default {
  ...createExpoConfig({
    name: 'Siyeza Dev',
    scheme: 'siyeza-dev',
    applicationId: 'za.co.siyeza.app.dev',
  }),
  extra: { serverPort: process.env.PORT ?? 3000 },
};
