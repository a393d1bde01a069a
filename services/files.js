import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths, UploadType } from 'expo-file-system';

const getDownloadDirectory = () => new Directory(Paths.cache, 'downloads');

export const files = {
  /** Returns the local URI of the immutable file at `url`, which is downloaded only once. */
  async downloadFile(url, headers) {
    const directory = getDownloadDirectory();
    const file = new File(directory, url.split('/').at(-1));
    if (!file.exists) {
      directory.create({ idempotent: true });
      // An interrupted download must not leave a partial file under the final name.
      const partialFile = new File(directory, randomUUID());
      await File.downloadFileAsync(url, partialFile, { headers });
      await partialFile.move(file, { overwrite: true });
    }
    return file.uri;
  },

  /**
   * Posts a local file as the multipart field `file`, and resolves with `{status, body}` for any
   * status. `onProgress` gets `{bytesSent, totalBytes}`; `signal` cancels the upload.
   */
  uploadFile({ uri, mimeType }, url, { headers, signal, onProgress }) {
    return new File(uri).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      // A background session on iOS waits silently for the network instead of failing.
      sessionType: 'foreground',
      mimeType,
      headers,
      signal,
      onProgress,
    });
  },

  clearDownloads() {
    const directory = getDownloadDirectory();
    if (directory.exists) directory.delete();
  },
};
