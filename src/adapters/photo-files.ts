import { File, Paths, UploadType } from 'expo-file-system';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';

export interface UploadOptions {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  /** `progress` is 0 to 1. */
  onProgress(progress: number): void;
}

/** Operations on a photo from the camera or the library, by its file URI. */
export interface PhotoFiles {
  getSizeBytes(uri: string): Promise<number>;
  /**
   * Resolves with the URI of a JPEG copy, which every browser can show, unlike HEIC. Rejects if
   * the file is not an image that the device can decode.
   */
  convertToJpeg(uri: string): Promise<string>;
  /** POSTs the file as the multipart field `file`. Rejects only when there is no response. */
  uploadFile(uri: string, options: UploadOptions): Promise<{ status: number; body: string }>;
  /** Deletes a copy in the app's cache, and ignores any other file. */
  deleteCachedFile(uri: string): Promise<void>;
}

/** An A4 page at about 220 dpi. A limit on the area keeps a long screenshot legible too. */
const MAX_PIXEL_COUNT = 5_000_000;
const JPEG_QUALITY = 0.8;

async function convertToJpeg(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  let image: ImageRef | undefined;
  try {
    image = await context.renderAsync();
    const scale = Math.sqrt(MAX_PIXEL_COUNT / (image.width * image.height));
    if (scale < 1) {
      const original = image;
      image = await context.resize({ width: Math.round(original.width * scale) }).renderAsync();
      original.release();
    }
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    // A decoded 12 MP photo holds 48 MB of native memory until it is released.
    image?.release();
    context.release();
  }
}

export const devicePhotoFiles: PhotoFiles = {
  getSizeBytes: async (uri) => new File(uri).size,
  convertToJpeg,
  uploadFile: (uri, { url, headers, signal, onProgress }) =>
    new File(uri).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      mimeType: 'image/jpeg',
      // An iOS background session waits for a connection instead of failing.
      sessionType: 'foreground',
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) =>
        onProgress(totalBytes > 0 ? bytesSent / totalBytes : 0),
    }),
  async deleteCachedFile(uri) {
    const file = new File(uri);
    if (file.uri.startsWith(Paths.cache.uri) && file.exists) {
      file.delete();
    }
  },
};
