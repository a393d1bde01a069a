import { randomUUID } from 'node:crypto';
import { createResource } from '../test/fixtures';
import { DAY, addDays, serializeInstant } from '../utils/time';
import { serializeCache } from './offlineCache';

const ANDROID_ENTRY_LIMIT = 2 * 1024 * 1024;

function createQuery(queryKey, data, dataUpdatedAt) {
  return { queryKey, state: { status: 'success', data, dataUpdatedAt } };
}

function createLargeFloorQueries(floorCount) {
  const desks = Array.from({ length: 2000 }, (_, index) =>
    createResource({ id: randomUUID(), floorId: randomUUID(), name: `座席 ${index}` }),
  );
  return Array.from({ length: floorCount }, (_, index) =>
    createQuery(['floorResources', index], desks, index + 1),
  );
}

/** The availability of floor 0 on the day that ends `dayOffset` days from now: about 200 kB. */
function createDayQuery(dayOffset, dataUpdatedAt) {
  const dayEnd = serializeInstant(Date.now() + dayOffset * DAY);
  const busy = Array(2000).fill({ resourceId: randomUUID(), start: dayEnd, end: dayEnd });
  const queryKey = ['availability', 0, addDays(dayEnd, -1)];
  return createQuery(queryKey, { dayEnd, busy }, dataUpdatedAt);
}

const serializeQueries = (queries) => serializeCache({ clientState: { queries } });
const restoreQueries = (queries) => JSON.parse(serializeQueries(queries)).clientState.queries;

test("ten floors of 2,000 desks stay below Android's limit", () => {
  const serializedCache = serializeQueries(createLargeFloorQueries(10));
  expect(Buffer.byteLength(serializedCache)).toBeLessThan(ANDROID_ENTRY_LIMIT);
});

test('bookings and the latest floor are kept when the cache is full', () => {
  const queries = [createQuery(['bookings'], [], 0), ...createLargeFloorQueries(10)];
  const keys = restoreQueries(queries).map((query) => query.queryKey);
  expect(keys.slice(0, 2)).toEqual([['bookings'], ['floorResources', 9]]);
});

test("a floor's layout and nearest day are kept however many days were viewed later", () => {
  const [layout] = createLargeFloorQueries(1);
  const days = Array.from({ length: 14 }, (_, index) => createDayQuery(index + 1, index + 100));
  const keys = restoreQueries([...days, layout]).map((query) => query.queryKey);
  expect(keys.slice(0, 2)).toEqual([layout.queryKey, days[0].queryKey]);
});

test('the availability of a past day is dropped', () => {
  expect(restoreQueries([createDayQuery(-1, 1)])).toEqual([]);
});

test('data is kept after a failed refetch', () => {
  const query = { queryKey: ['buildings'], state: { status: 'error', data: ['Harbour House'] } };
  expect(restoreQueries([query])[0].state).toMatchObject({
    status: 'success',
    data: ['Harbour House'],
  });
});
