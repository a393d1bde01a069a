import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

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

  clearDownloads() {
    const directory = getDownloadDirectory();
    if (directory.exists) directory.delete();
  },
};
