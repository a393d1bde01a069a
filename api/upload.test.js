import { createApi } from './client';
import { UPLOAD_STALL_TIMEOUT, uploadImage } from './upload';

const IMAGE = { uri: 'file:///plan.png', mimeType: 'image/png' };

/** Starts an upload that stays open until `respond` is called or it is aborted. */
function startUpload() {
  const network = { apiUrl: 'http://floorspot.test', fetch: jest.fn() };
  const api = createApi({ network, token: 'token-1', onUnreachable: jest.fn() });
  const upload = { controller: new AbortController(), onProgress: jest.fn() };
  const uploadFile = (image, url, options) =>
    new Promise((resolve, reject) => {
      Object.assign(upload, { url, options, respond: resolve, fail: reject });
      options.signal.addEventListener('abort', () => reject(new Error('The upload was aborted')));
    });
  upload.result = uploadImage({
    api,
    files: { uploadFile },
    path: '/admin/plan-images',
    image: IMAGE,
    signal: upload.controller.signal,
    onProgress: upload.onProgress,
  });
  return upload;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('posts with the session token and resolves with the body', async () => {
  const { url, options, respond, result } = startUpload();

  respond({ status: 201, body: '{"url": "/files/1"}' });

  await expect(result).resolves.toEqual({ url: '/files/1' });
  expect(url).toBe('http://floorspot.test/admin/plan-images');
  expect(options.headers).toEqual({ Authorization: 'Bearer token-1' });
});

test('reports progress as a fraction', () => {
  const { options, onProgress } = startUpload();

  options.onProgress({ bytesSent: 1, totalBytes: 4 });

  expect(onProgress).toHaveBeenCalledWith(0.25);
});

test('a slow upload continues while it makes progress', () => {
  const { options } = startUpload();

  jest.advanceTimersByTime(UPLOAD_STALL_TIMEOUT - 1);
  options.onProgress({ bytesSent: 1, totalBytes: 4 });
  jest.advanceTimersByTime(UPLOAD_STALL_TIMEOUT - 1);

  expect(options.signal.aborted).toBe(false);
});

test('a stalled upload times out', async () => {
  const { result } = startUpload();

  jest.advanceTimersByTime(UPLOAD_STALL_TIMEOUT);

  await expect(result).rejects.toMatchObject({ code: 'timeout' });
});

test('a cancelled upload resolves with null', async () => {
  const { controller, result } = startUpload();

  controller.abort();

  await expect(result).resolves.toBeNull();
});

test('a lost connection rejects as unreachable', async () => {
  const { fail, result } = startUpload();

  fail(new Error('The connection was reset'));

  await expect(result).rejects.toMatchObject({ code: 'unreachable' });
});

test.each([
  [422, '{"code": "corrupt_image"}', 'corrupt_image'],
  [413, '<html>Too large</html>', 'payload_too_large'],
  [200, '<html>Sign in to the Wi-Fi</html>', 'unreachable'],
])('status %d with the body %s rejects as %s', async (status, body, code) => {
  const { respond, result } = startUpload();

  respond({ status, body });

  await expect(result).rejects.toMatchObject({ code });
});
