import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const JPEG_QUALITY = 0.8;
// JPEG would turn the transparent areas of these types black.
const TRANSPARENT_TYPES = ['image/png', 'image/webp', 'image/gif'];
const DOCUMENT_TYPES = ['application/pdf', 'image/svg+xml'];

/** `code` is `permission_denied`, `camera_unavailable` or `unsupported_image`. */
export class ImagePickerError extends Error {
  constructor(code, message) {
    super(message);
    this.name = 'ImagePickerError';
    this.code = code;
  }
}

async function renderWithin(context, maxSide) {
  const image = await context.renderAsync();
  const { width, height } = image;
  if (Math.max(width, height) <= maxSide) return image;
  image.release();
  return context.resize(width >= height ? { width: maxSide } : { height: maxSide }).renderAsync();
}

/** Re-encodes any image that the device can decode, HEIC included, as an upright JPEG or PNG. */
export async function convertImage({ uri, mimeType }, maxSide) {
  if (DOCUMENT_TYPES.includes(mimeType)) {
    throw new ImagePickerError('unsupported_image', `${mimeType} is not a raster image`);
  }
  const format = TRANSPARENT_TYPES.includes(mimeType) ? SaveFormat.PNG : SaveFormat.JPEG;
  const context = ImageManipulator.manipulate(uri);
  let image;
  try {
    image = await renderWithin(context, maxSide);
    const file = await image.saveAsync({ format, compress: JPEG_QUALITY });
    return { uri: file.uri, width: file.width, height: file.height, mimeType: `image/${format}` };
  } catch (error) {
    throw new ImagePickerError('unsupported_image', `Cannot convert ${mimeType}: ${error.message}`);
  } finally {
    image?.release();
    context.release();
  }
}
