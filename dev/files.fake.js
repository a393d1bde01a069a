const DOWNLOAD_CACHE = 'floorspot.downloads';

/** Keeps files in the browser's Cache Storage, which survives a reload as a phone's disk does. */
export const files = {
  async downloadFile(url, headers) {
    const cache = await caches.open(DOWNLOAD_CACHE);
    const matchOptions = { ignoreVary: true };
    if (!(await cache.match(url, matchOptions))) await cache.add(new Request(url, { headers }));
    const response = await cache.match(url, matchOptions);
    return URL.createObjectURL(await response.blob());
  },

  clearDownloads: () => caches.delete(DOWNLOAD_CACHE),
};
