import { photoStorage } from './photoStorage';

const mockFileUris = new Set();

jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    get exists() {
      return mockFileUris.has(this.uri);
    }
    create() {}
    async copy(destination) {
      mockFileUris.add(destination.uri);
    }
    delete() {
      if (!mockFileUris.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
    }
  }
  return { Directory: Entry, File: Entry, Paths: { document: 'file:///documents' } };
});

beforeEach(() => mockFileUris.clear());

test('saves a photo in the document directory', async () => {
  await photoStorage.savePhoto('a', 'file:///cache/picked.jpg');

  expect(await photoStorage.getPhotoUri('a')).toBe('file:///documents/report-photos/a');
});

test('a deleted photo has no URI', async () => {
  await photoStorage.savePhoto('a', 'file:///cache/picked.jpg');

  await photoStorage.deletePhoto('a');

  expect(await photoStorage.getPhotoUri('a')).toBeNull();
});

test('deleting a missing photo succeeds', async () => {
  await expect(photoStorage.deletePhoto('a')).resolves.toBeUndefined();
});
