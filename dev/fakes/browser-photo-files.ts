import { devicePhotoFiles, type PhotoFiles } from '@/adapters/photo-files';

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

/** Uses XMLHttpRequest, because fetch reports no upload progress. */
const uploadFile: PhotoFiles['uploadFile'] = async (uri, { url, headers, signal, onProgress }) => {
  const form = new FormData();
  form.append('file', await readBlob(uri));
  signal.throwIfAborted();

  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('POST', url);
    Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
    request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
    request.onload = () => resolve({ status: request.status, body: request.responseText });
    request.onerror = () => reject(new Error(`POST ${url} failed`));
    request.onabort = () => reject(signal.reason);
    signal.addEventListener('abort', () => request.abort());
    request.send(form);
  });
};

/** Replaces expo-file-system, which has no web implementation. */
export const browserPhotoFiles: PhotoFiles = {
  getSizeBytes: async (uri) => (await readBlob(uri)).size,
  // Chromium cannot decode HEIC, so a file that it rejects is left for the server to check.
  convertToJpeg: (uri) => devicePhotoFiles.convertToJpeg(uri).catch(() => uri),
  uploadFile,
  // The browser frees a blob when its tab closes.
  deleteCachedFile: async () => undefined,
};
