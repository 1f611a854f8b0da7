import type { PermissionResponse } from 'expo';
import { Camera as ExpoCamera, CameraView } from 'expo-camera';
import { openSettings } from 'expo-linking';
import { type ComponentType, type ReactNode, type Ref, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { PermissionState } from '@/lib/device-status';

export type CameraPermission = Exclude<PermissionState, 'unsupported'>;

export interface ViewfinderHandle {
  /** Resolves with the photo's file URI. Call it only after `onReady`. */
  takePhoto(): Promise<string>;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  onReady(): void;
  onError(): void;
}

export interface Camera {
  getPermission(): Promise<CameraPermission>;
  /** Shows the system prompt. */
  requestPermission(): Promise<void>;
  openSettings(): Promise<void>;
  /** Fills its parent with the back camera's image. Requires the permission. */
  Viewfinder: ComponentType<ViewfinderProps>;
}

const JPEG_QUALITY = 0.9;

function toCameraPermission({ granted, canAskAgain }: PermissionResponse): CameraPermission {
  if (granted) {
    return 'granted';
  }
  return canAskAgain ? 'requestable' : 'blocked';
}

function Viewfinder({ ref, onReady, onError }: ViewfinderProps): ReactNode {
  const viewRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const picture = await viewRef.current?.takePictureAsync({ quality: JPEG_QUALITY });
      if (!picture) {
        throw new Error('takePictureAsync returned no picture');
      }
      return picture.uri;
    },
  }));
  return (
    <CameraView
      ref={viewRef}
      facing="back"
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const deviceCamera: Camera = {
  getPermission: async () => toCameraPermission(await ExpoCamera.getCameraPermissionsAsync()),
  async requestPermission() {
    await ExpoCamera.requestCameraPermissionsAsync();
  },
  openSettings,
  Viewfinder,
};
