import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { convertImage, ImagePickerError } from './imageConversion';

const PICKER_OPTIONS = { mediaTypes: ['images'] };

async function launchCamera() {
  const permission = await requestCameraPermissionsAsync();
  if (!permission.granted) {
    throw new ImagePickerError('permission_denied', `Camera permission is ${permission.status}`);
  }
  try {
    return await launchCameraAsync(PICKER_OPTIONS);
  } catch (error) {
    throw new ImagePickerError('camera_unavailable', `Cannot use the camera: ${error.message}`);
  }
}

// The system's photo and file pickers need no permission: they return only the chosen item.
const LAUNCHERS = {
  camera: launchCamera,
  library: () => launchImageLibraryAsync(PICKER_OPTIONS),
  files: () => getDocumentAsync({ type: 'image/*' }),
};

export const imagePicker = {
  /**
   * Resolves with `{uri, width, height, mimeType}` of a JPEG or PNG of at most `maxSide` pixels a
   * side, or with null if the member cancels. `source` is `camera`, `library` or `files`.
   */
  async pickImage({ source, maxSide }) {
    const result = await LAUNCHERS[source]();
    return result.canceled ? null : convertImage(result.assets[0], maxSide);
  },

  /** Resolves with the image as a value for `FormData.append`. */
  openImage: async ({ uri }) => new File(uri),
};
