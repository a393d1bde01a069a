import { Directory, File, Paths } from 'expo-file-system';

const getDirectory = () => new Directory(Paths.document, 'report-photos');

/**
 * Keeps the photos of unsent reports outside the cache directory, which the system may empty.
 * Callers store names, not URIs, because iOS moves the app's directories on an update.
 */
export const photoStorage = {
  async savePhoto(name, uri) {
    const directory = getDirectory();
    directory.create({ idempotent: true });
    await new File(uri).copy(new File(directory, name));
  },

  /** Resolves with null if the photo does not exist. */
  async getPhotoUri(name) {
    const file = new File(getDirectory(), name);
    return file.exists ? file.uri : null;
  },

  async deletePhoto(name) {
    const file = new File(getDirectory(), name);
    if (file.exists) file.delete();
  },
};
