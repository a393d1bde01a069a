import AsyncStorage from '@react-native-async-storage/async-storage';
import { getQueuedReport, useReportQueueStore } from '../stores/reportQueueStore';
import { createQueuedReport } from '../test/faultFixtures';
import { ApiError } from './ApiError';
import { createReportQueue } from './reportQueue';

const REPORT = createQueuedReport({ photoName: 'a.jpeg' });
const ONLINE = { photoUri: 'file:///picked.jpeg', isOnline: true };
const OFFLINE = { ...ONLINE, isOnline: false };

let api;
let photos;
let photoStorage;
let queue;

beforeEach(() => {
  useReportQueueStore.setState({ reports: [], sendingIds: [] });
  api = { post: jest.fn(async () => ({})) };
  photos = new Map();
  photoStorage = {
    savePhoto: jest.fn(async (name, uri) => photos.set(name, uri)),
    getPhotoUri: async (name) => photos.get(name) ?? null,
    deletePhoto: async (name) => photos.delete(name),
  };
  const imagePicker = { openImage: async ({ uri }) => `content of ${uri}` };
  queue = createReportQueue({ api, imagePicker, photoStorage });
});

const createError = (code, status) => new ApiError({ code, message: code }, status);

test('sends the fields and the stored photo', async () => {
  await queue.submitReport(REPORT, ONLINE);

  expect(Object.fromEntries(api.post.mock.calls[0][1].body.entries())).toEqual({
    resourceId: 'printer-1',
    category: 'broken',
    description: 'Tray 2 jams.',
    photo: 'content of file:///picked.jpeg',
  });
});

test('a sent report leaves neither an entry nor a photo', async () => {
  expect(await queue.submitReport(REPORT, ONLINE)).toEqual({ outcome: 'sent' });

  expect(getQueuedReport(REPORT.id)).toBeUndefined();
  expect(photos.size).toBe(0);
});

test('a report is persisted before its request starts', async () => {
  let storedJson;
  api.post.mockImplementation(async () => {
    storedJson = await AsyncStorage.getItem('floorspot.reportQueue');
  });

  await queue.submitReport(REPORT, ONLINE);

  expect(JSON.parse(storedJson)).toEqual({ version: 1, state: { reports: [REPORT] } });
});

test('an offline report waits without a request', async () => {
  expect(await queue.submitReport(REPORT, OFFLINE)).toEqual({ outcome: 'waiting' });

  expect(api.post).not.toHaveBeenCalled();
});

test.each([
  ['unreachable', null],
  ['timeout', null],
  ['service_unavailable', 503],
  ['unauthenticated', 401],
  ['rate_limited', 429],
])('a report and its photo keep waiting after the error %s', async (code, status) => {
  api.post.mockRejectedValue(createError(code, status));

  await queue.submitReport(REPORT, ONLINE);

  expect(getQueuedReport(REPORT.id)).toEqual(REPORT);
  expect([...photos.keys()]).toEqual(['a.jpeg']);
});

test('a resend repeats the idempotency key and the organisation', async () => {
  api.post.mockRejectedValueOnce(createError('timeout', null));
  await queue.submitReport(REPORT, ONLINE);

  await queue.resendReport(REPORT);

  const expectedHeaders = { 'Idempotency-Key': 'report-1', 'X-Org-Id': 'org-1' };
  expect(api.post.mock.calls.map(([, { headers }]) => headers)).toEqual([
    expectedHeaders,
    expectedHeaders,
  ]);
});

test('a refused report is kept with the error code', async () => {
  api.post.mockRejectedValue(createError('not_found', 404));

  await queue.submitReport(REPORT, ONLINE);

  expect(getQueuedReport(REPORT.id).refusalCode).toBe('not_found');
});

test('a report is not sent without a photo that has disappeared', async () => {
  await queue.submitReport(REPORT, OFFLINE);
  photos.clear();

  expect(await queue.resendReport(REPORT)).toEqual({
    outcome: 'refused',
    refusalCode: 'photo_missing',
  });
  expect(api.post).not.toHaveBeenCalled();
});

test('replacing the photo deletes the previous one', async () => {
  await queue.submitReport(REPORT, OFFLINE);

  await queue.submitReport({ ...REPORT, photoName: 'b.jpeg' }, OFFLINE);

  expect([...photos.keys()]).toEqual(['b.jpeg']);
});

test('an edit that keeps the photo does not copy it again', async () => {
  await queue.submitReport(REPORT, OFFLINE);

  await queue.submitReport({ ...REPORT, description: 'Tray 3 jams.' }, OFFLINE);

  expect(photoStorage.savePhoto).toHaveBeenCalledTimes(1);
  expect(photos.size).toBe(1);
});

test('a photo that cannot be stored fails the submission and blocks no later one', async () => {
  photoStorage.savePhoto.mockRejectedValue(new Error('No space left'));

  await expect(queue.submitReport(REPORT, ONLINE)).rejects.toThrow('No space left');

  expect(useReportQueueStore.getState()).toMatchObject({ reports: [], sendingIds: [] });
});
