import type { Schemas } from '@/models';

import { type ApiClient, readData } from './client';

export async function putPushToken(api: ApiClient, device: Schemas['PushDevice']): Promise<void> {
  await readData(api.PUT('/auth/sessions/current/push-token', { body: device }));
}
