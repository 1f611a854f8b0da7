import { ImageManipulator } from 'expo-image-manipulator';

import { devicePhotoFiles } from '../photo-files';

const mockFile = { size: 1234, exists: true, upload: jest.fn(), delete: jest.fn() };

jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({ ...mockFile, uri })),
  Paths: { cache: { uri: 'file:///cache/' } },
  UploadType: { MULTIPART: 1 },
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const PHOTO_URI = 'file:///cache/photo.heic';

function mockDecodedImage(width, height) {
  const saveAsync = async ({ format }) => ({ uri: `file:///cache/copy.${format}` });
  const image = { width, height, saveAsync, release: jest.fn() };
  const context = {
    resize: jest.fn(() => context),
    renderAsync: async () => image,
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, image };
}

afterEach(() => jest.clearAllMocks());

it("reads a file's size", async () => {
  expect(await devicePhotoFiles.getSizeBytes(PHOTO_URI)).toBe(1234);
});

describe('convertToJpeg', () => {
  it('saves a HEIC photo as JPEG', async () => {
    mockDecodedImage(4032, 3024);
    expect(await devicePhotoFiles.convertToJpeg(PHOTO_URI)).toBe('file:///cache/copy.jpeg');
  });

  it('reduces a 12 MP photo to 5 MP', async () => {
    const { context } = mockDecodedImage(4032, 3024);
    await devicePhotoFiles.convertToJpeg(PHOTO_URI);
    expect(context.resize).toHaveBeenCalledWith({ width: 2582 });
  });

  it('keeps the size of a long screenshot', async () => {
    const { context } = mockDecodedImage(1080, 4600);
    await devicePhotoFiles.convertToJpeg(PHOTO_URI);
    expect(context.resize).not.toHaveBeenCalled();
  });

  it('releases the decoded image when saving fails', async () => {
    const { image } = mockDecodedImage(600, 800);
    image.saveAsync = () => Promise.reject(new Error('Disk full'));
    await expect(devicePhotoFiles.convertToJpeg(PHOTO_URI)).rejects.toThrow('Disk full');
    expect(image.release).toHaveBeenCalled();
  });
});

describe('uploadFile', () => {
  const url = 'https://api.siyeza.test/documents';

  it('sends the multipart field `file` with the headers', async () => {
    const headers = { Authorization: 'Bearer test-token' };
    await devicePhotoFiles.uploadFile(PHOTO_URI, { url, headers });
    expect(mockFile.upload).toHaveBeenCalledWith(
      url,
      expect.objectContaining({ uploadType: 1, fieldName: 'file', headers }),
    );
  });

  it('reports progress as a fraction', async () => {
    const onProgress = jest.fn();
    await devicePhotoFiles.uploadFile(PHOTO_URI, { url, onProgress });
    mockFile.upload.mock.lastCall[1].onProgress({ bytesSent: 50, totalBytes: 200 });
    expect(onProgress).toHaveBeenCalledWith(0.25);
  });
});

describe('deleteCachedFile', () => {
  it('deletes a file in the cache', async () => {
    await devicePhotoFiles.deleteCachedFile(PHOTO_URI);
    expect(mockFile.delete).toHaveBeenCalled();
  });

  it('keeps a file outside the cache', async () => {
    await devicePhotoFiles.deleteCachedFile('file:///DCIM/photo.jpg');
    expect(mockFile.delete).not.toHaveBeenCalled();
  });
});
