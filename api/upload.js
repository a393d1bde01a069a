import { ApiError } from './ApiError';

/** An upload of any duration succeeds as long as it never stalls for this long. */
export const UPLOAD_STALL_TIMEOUT = 30_000;

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/**
 * Posts `image` (`{uri, mimeType}`) to `path` as the multipart field `file`, and calls
 * `onProgress` with the sent fraction. Resolves with the response body, or with null once `signal`
 * aborts. Rejects with an `ApiError`.
 */
export async function uploadImage({ api, files, path, image, signal, onProgress }) {
  const controller = new AbortController();
  const abortUpload = () => controller.abort();
  signal.addEventListener('abort', abortUpload);
  let timer = setTimeout(abortUpload, UPLOAD_STALL_TIMEOUT);

  function handleProgress({ bytesSent, totalBytes }) {
    clearTimeout(timer);
    timer = setTimeout(abortUpload, UPLOAD_STALL_TIMEOUT);
    onProgress(bytesSent / totalBytes);
  }

  let response;
  try {
    response = await files.uploadFile(image, api.resolveUrl(path), {
      headers: api.headers,
      signal: controller.signal,
      onProgress: handleProgress,
    });
  } catch (error) {
    if (signal.aborted) return null;
    if (controller.signal.aborted) {
      const message = `POST ${path} stalled for ${UPLOAD_STALL_TIMEOUT} ms`;
      throw new ApiError({ code: 'timeout', message });
    }
    throw api.createUnreachableError(`POST ${path} failed: ${error.message}`);
  } finally {
    clearTimeout(timer);
  }

  const body = parseJson(response.body);
  if (response.status >= 300 || !body) throw api.createResponseError(response.status, body);
  return body;
}
