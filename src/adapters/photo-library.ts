import { launchImageLibraryAsync } from 'expo-image-picker';

export interface PhotoLibrary {
  /** Resolves with file URIs, or none on cancellation. Older pickers ignore `maxCount`. */
  pickPhotos(maxCount: number): Promise<string[]>;
}

/** The system picker needs no permission on either platform. */
export const systemPhotoLibrary: PhotoLibrary = {
  async pickPhotos(maxCount) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: true,
      selectionLimit: maxCount,
      orderedSelection: true,
    });
    return assets?.map(({ uri }) => uri) ?? [];
  },
};
