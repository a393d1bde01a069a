import { convertImage, ImagePickerError } from '../services/imageConversion';

function chooseFile() {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.onchange = () => resolve(input.files[0]);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

/**
 * Opens the browser's file chooser for every source, then converts the file as the phone does.
 * `localStorage.setItem('floorspot.dev.camera', 'denied')` simulates a refused permission.
 */
export const fakeImagePicker = {
  async pickImage({ source, maxSide }) {
    if (source === 'camera' && localStorage.getItem('floorspot.dev.camera') === 'denied') {
      throw new ImagePickerError('permission_denied', 'Camera permission is denied');
    }
    const file = await chooseFile();
    return file && convertImage({ uri: URL.createObjectURL(file), mimeType: file.type }, maxSide);
  },

  openImage: async ({ uri }) => (await fetch(uri)).blob(),
};
