import { useCallback, useEffect, useState } from 'react';

import type { CameraPermission } from '@/adapters/camera';
import { runDetached } from '@/lib/logging';

import { usePhoneServices, useServices } from './use-services';

interface CameraPermissionControl {
  /** Undefined until the first read. */
  permission: CameraPermission | undefined;
  /** Shows the system prompt, or the system settings where no prompt is possible. */
  requestPermission(): void;
}

export function useCameraPermission(): CameraPermissionControl {
  const { lifecycle } = useServices();
  const { camera } = usePhoneServices();
  const [permission, setPermission] = useState<CameraPermission>();

  const refreshPermission = useCallback(
    () => runDetached('Camera permission read', () => camera.getPermission().then(setPermission)),
    [camera],
  );

  useEffect(() => {
    refreshPermission();
    // The user may be returning from the system settings.
    return lifecycle.onChange(refreshPermission);
  }, [lifecycle, refreshPermission]);

  function requestPermission(): void {
    runDetached('Camera permission request', async () => {
      await (permission === 'blocked' ? camera.openSettings() : camera.requestPermission());
      refreshPermission();
    });
  }

  return { permission, requestPermission };
}
