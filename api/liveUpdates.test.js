import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { TODAY, TOMORROW, getBerlinTime } from '../test/fixtures';
import { createEventHandler } from './liveUpdates';

const AVAILABILITY_KEY = ['availability', 'floor-4', TODAY];
const INTERVAL = {
  resourceId: 'desk-12',
  start: getBerlinTime('09:00'),
  end: getBerlinTime('10:00'),
};
const BOOKING_EVENT = { type: 'booking', floorId: 'floor-4', isBusy: true, ...INTERVAL };
const FREE_DAY = {
  dayStart: getBerlinTime('00:00'),
  dayEnd: getBerlinTime('00:00', TOMORROW),
  busy: [],
  colleagues: [],
};

function observeQuery(queryKey, queryFn) {
  const queryClient = new QueryClient();
  new QueryObserver(queryClient, { queryKey, queryFn }).subscribe(() => {});
  return { queryClient, handleEvent: createEventHandler(queryClient) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a booking event patches the availability without a request', async () => {
  const fetchAvailability = jest.fn(async () => FREE_DAY);
  const { queryClient, handleEvent } = observeQuery(AVAILABILITY_KEY, fetchAvailability);
  await jest.advanceTimersByTimeAsync(0);

  handleEvent(BOOKING_EVENT);
  await jest.advanceTimersByTimeAsync(5000);

  expect(queryClient.getQueryData(AVAILABILITY_KEY).busy).toEqual([INTERVAL]);
  expect(fetchAvailability).toHaveBeenCalledTimes(1);
});

test('a booking event keeps the time at which the availability was fetched', () => {
  const queryClient = new QueryClient();
  queryClient.setQueryData(AVAILABILITY_KEY, FREE_DAY, { updatedAt: 1000 });

  createEventHandler(queryClient)(BOOKING_EVENT);

  expect(queryClient.getQueryState(AVAILABILITY_KEY).dataUpdatedAt).toBe(1000);
});

test('a response that was in flight does not overwrite a booking event', async () => {
  const fetchAvailability = jest
    .fn()
    .mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, 100, FREE_DAY)))
    .mockResolvedValue({ ...FREE_DAY, busy: [INTERVAL] });
  const { queryClient, handleEvent } = observeQuery(AVAILABILITY_KEY, fetchAvailability);

  handleEvent(BOOKING_EVENT);
  await jest.advanceTimersByTimeAsync(5000);

  expect(queryClient.getQueryData(AVAILABILITY_KEY).busy).toEqual([INTERVAL]);
});

test('a burst of events refetches a list once', async () => {
  const fetchResults = jest.fn(async () => []);
  const { handleEvent } = observeQuery(['spaceSearch'], fetchResults);
  await jest.advanceTimersByTimeAsync(0);

  for (let index = 0; index < 50; index += 1) handleEvent(BOOKING_EVENT);
  await jest.advanceTimersByTimeAsync(5000);

  expect(fetchResults).toHaveBeenCalledTimes(2);
});

test('a slow response arrives although events keep coming', async () => {
  const fetchResults = () => new Promise((resolve) => setTimeout(resolve, 2000, ['Birch']));
  const { queryClient, handleEvent } = observeQuery(['spaceSearch'], fetchResults);

  for (let index = 0; index < 10; index += 1) {
    handleEvent(BOOKING_EVENT);
    await jest.advanceTimersByTimeAsync(300);
  }

  expect(queryClient.getQueryData(['spaceSearch'])).toEqual(['Birch']);
});
