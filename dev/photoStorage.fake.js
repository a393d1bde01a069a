const openCache = () => window.caches.open('report-photos');

/** Keeps photos in the browser's Cache Storage, which survives a reload. */
export const fakePhotoStorage = {
  async savePhoto(name, uri) {
    const cache = await openCache();
    await cache.put(`/${name}`, await fetch(uri));
  },

  async getPhotoUri(name) {
    const cache = await openCache();
    const response = await cache.match(`/${name}`);
    return response ? URL.createObjectURL(await response.blob()) : null;
  },

  async deletePhoto(name) {
    const cache = await openCache();
    await cache.delete(`/${name}`);
  },
};
