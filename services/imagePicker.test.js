import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { imagePicker } from './imagePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const createResult = (mimeType) => ({ canceled: false, assets: [{ uri: 'file:///in', mimeType }] });
const pickImage = (source) => imagePicker.pickImage({ source, maxSide: 1600 });

function mockDecodedImage(width, height) {
  const context = {
    resize: jest.fn(() => context),
    release: jest.fn(),
    renderAsync: jest.fn(async () => ({
      width,
      height,
      release: jest.fn(),
      saveAsync: async ({ format }) => ({ uri: `file:///out.${format}`, width, height }),
    })),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

beforeEach(() => {
  jest.resetAllMocks();
  mockDecodedImage(800, 600);
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  launchImageLibraryAsync.mockResolvedValue(createResult('image/jpeg'));
});

test.each([
  ['camera', launchCameraAsync],
  ['library', launchImageLibraryAsync],
  ['files', getDocumentAsync],
])('converts a HEIC image from the source %s to JPEG', async (source, launcher) => {
  launcher.mockResolvedValue(createResult('image/heic'));

  expect(await pickImage(source)).toEqual({
    uri: 'file:///out.jpeg',
    width: 800,
    height: 600,
    mimeType: 'image/jpeg',
  });
});

test.each(['image/png', 'image/webp'])('keeps the transparency of %s', async (mimeType) => {
  launchImageLibraryAsync.mockResolvedValue(createResult(mimeType));

  expect(await pickImage('library')).toMatchObject({ uri: 'file:///out.png' });
});

test.each([
  [4032, 3024, [[{ width: 1600 }]]],
  [3024, 4032, [[{ height: 1600 }]]],
  [1600, 900, []],
])('limits the longer side of %i x %i pixels to maxSide', async (width, height, expectedCalls) => {
  const context = mockDecodedImage(width, height);

  await pickImage('library');

  expect(context.resize.mock.calls).toEqual(expectedCalls);
});

test('resolves with null when the member cancels', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickImage('library')).toBeNull();
});

test('does not open the camera without permission', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false, status: 'denied' });

  await expect(pickImage('camera')).rejects.toMatchObject({ code: 'permission_denied' });
  expect(launchCameraAsync).not.toHaveBeenCalled();
});

test('reports a camera that cannot start', async () => {
  launchCameraAsync.mockRejectedValue(new Error('No camera app'));

  await expect(pickImage('camera')).rejects.toMatchObject({ code: 'camera_unavailable' });
});

test.each(['application/pdf', 'image/svg+xml'])('refuses %s', async (mimeType) => {
  getDocumentAsync.mockResolvedValue(createResult(mimeType));

  await expect(pickImage('files')).rejects.toMatchObject({ code: 'unsupported_image' });
});

test('refuses a file that cannot be decoded', async () => {
  mockDecodedImage(0, 0).renderAsync.mockRejectedValue(new Error('Corrupt data'));

  await expect(pickImage('library')).rejects.toMatchObject({ code: 'unsupported_image' });
});
