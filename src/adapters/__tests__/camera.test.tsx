import { render } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { createRef } from 'react';

import { deviceCamera } from '../camera';

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn() },
  CameraView: class extends jest.requireActual('react').Component {
    takePictureAsync = async () => ({ uri: 'file:///cache/camera.jpg' });
    render = () => null;
  },
}));

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'requestable'],
  [{ granted: false, canAskAgain: false }, 'blocked'],
])('maps the permission %o to %s', async (response, expectedPermission) => {
  Camera.getCameraPermissionsAsync.mockResolvedValue(response);
  expect(await deviceCamera.getPermission()).toBe(expectedPermission);
});

it("resolves with the photo's URI", async () => {
  const ref = createRef();
  render(<deviceCamera.Viewfinder ref={ref} />);
  expect(await ref.current.takePhoto()).toBe('file:///cache/camera.jpg');
});
