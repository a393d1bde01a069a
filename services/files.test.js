import { File, UploadType } from 'expo-file-system';
import { files } from './files';

jest.mock('expo-file-system', () => ({ File: jest.fn(), UploadType: { MULTIPART: 1 } }));

test('uploads a local file as the multipart field "file", with progress and cancellation', async () => {
  const response = { status: 201, body: '{}' };
  const upload = jest.fn(async () => response);
  File.mockImplementation(() => ({ upload }));
  const image = { uri: 'file:///plan.png', mimeType: 'image/png' };
  const options = {
    headers: { Authorization: 'Bearer token-1' },
    signal: new AbortController().signal,
    onProgress: jest.fn(),
  };

  const result = await files.uploadFile(image, 'http://floorspot.test/plans', options);

  expect(result).toBe(response);
  expect(File).toHaveBeenCalledWith(image.uri);
  expect(upload).toHaveBeenCalledWith(
    'http://floorspot.test/plans',
    expect.objectContaining({
      ...options,
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      mimeType: 'image/png',
    }),
  );
});
