import { type ReactNode, useEffect, useImperativeHandle } from 'react';
import { Image, StyleSheet } from 'react-native';

import type { Camera, ViewfinderProps } from '@/adapters/camera';

import type { SimulatorStore } from '../simulator/state';

/** A camera that always sees `photoUri`. The simulator answers its permission prompt. */
export function createFakeCamera(store: SimulatorStore, photoUri: string): Camera {
  async function applyPromptResponse(): Promise<void> {
    store.setState(({ promptResponse }) => ({ cameraPermission: promptResponse }));
  }

  function Viewfinder({ ref, onReady }: ViewfinderProps): ReactNode {
    useImperativeHandle(ref, () => ({ takePhoto: async () => photoUri }));
    useEffect(() => onReady(), [onReady]);
    return (
      <Image source={{ uri: photoUri }} resizeMode="contain" style={StyleSheet.absoluteFill} />
    );
  }

  return {
    getPermission: async () => store.getState().cameraPermission,
    requestPermission: applyPromptResponse,
    openSettings: applyPromptResponse,
    Viewfinder,
  };
}
