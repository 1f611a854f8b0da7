import { launchImageLibraryAsync } from 'expo-image-picker';

import { systemPhotoLibrary } from '../photo-library';

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(async () => ({ assets: [{ uri: 'first' }, { uri: 'second' }] })),
}));

it('resolves with the URI of each chosen photo', async () => {
  expect(await systemPhotoLibrary.pickPhotos(3)).toEqual(['first', 'second']);
});

it('limits the selection to maxCount', async () => {
  await systemPhotoLibrary.pickPhotos(3);
  expect(launchImageLibraryAsync.mock.lastCall[0].selectionLimit).toBe(3);
});

it('resolves with no URI after a cancellation', async () => {
  launchImageLibraryAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await systemPhotoLibrary.pickPhotos(3)).toEqual([]);
});
