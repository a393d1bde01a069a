const DOWNLOAD_CACHE = 'floorspot.downloads';

/** Keeps files in the browser's Cache Storage, which survives a reload as a phone's disk does. */
export const files = {
  async downloadFile(url, headers) {
    const cache = await caches.open(DOWNLOAD_CACHE);
    const matchOptions = { ignoreVary: true };
    if (!(await cache.match(url, matchOptions))) {
      const download = await fetch(url, { headers });
      if (!download.ok) throw new Error(`Download of ${url} returned ${download.status}`);
      await cache.put(url, download);
    }
    const response = await cache.match(url, matchOptions);
    return URL.createObjectURL(await response.blob());
  },

  async uploadFile({ uri }, url, { headers, signal, onProgress }) {
    const form = new FormData();
    form.append('file', await (await fetch(uri)).blob());
    signal.throwIfAborted();

    // Unlike `fetch`, XMLHttpRequest reports upload progress.
    const request = new XMLHttpRequest();
    request.open('POST', url);
    Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
    request.upload.onprogress = ({ loaded, total }) =>
      onProgress({ bytesSent: loaded, totalBytes: total });
    signal.addEventListener('abort', () => request.abort());
    return new Promise((resolve, reject) => {
      request.onload = () => resolve({ status: request.status, body: request.responseText });
      request.onerror = request.onabort = () => reject(new Error(`Upload to ${url} failed`));
      request.send(form);
    });
  },

  clearDownloads: () => caches.delete(DOWNLOAD_CACHE),
};
