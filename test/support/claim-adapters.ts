import { createFakeCamera } from '../../dev/fakes/camera';

export const CAMERA_PHOTO_URI = 'file:///cache/camera.jpg';

/** The claim form's device adapters. An upload goes through `fetch`, with `{ uri }` as its body. */
export function createStubClaimAdapters(simulatorStore, fetch) {
  return {
    camera: createFakeCamera(simulatorStore, CAMERA_PHOTO_URI),
    photoLibrary: { pickPhotos: jest.fn(async () => ['file:///cache/photo.heic']) },
    photoFiles: {
      getSizeBytes: jest.fn(async () => 1000),
      convertToJpeg: jest.fn(async (uri) => `${uri}.jpg`),
      uploadFile: jest.fn(async (uri, { url, headers, signal }) => {
        const body = JSON.stringify({ uri });
        const response = await fetch(url, { method: 'POST', headers, body, signal });
        return { status: response.status, body: await response.text() };
      }),
      deleteCachedFile: jest.fn(async () => undefined),
    },
    datePicker: { presentation: 'dialog', openDialog: jest.fn() },
  };
}
