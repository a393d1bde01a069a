import { randomUUID } from 'node:crypto';
import { createResource } from '../test/fixtures';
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

test('data is kept after a failed refetch', () => {
  const query = { queryKey: ['buildings'], state: { status: 'error', data: ['Harbour House'] } };
  expect(restoreQueries([query])[0].state).toMatchObject({
    status: 'success',
    data: ['Harbour House'],
  });
});
