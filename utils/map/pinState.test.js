import { createResource } from '../../dev/generatedFloor';
import { countFreePins, createPins, filterPins, MAP_FILTERS } from './pinState';

const RANGE = { start: 900, end: 1000 };
const BOOKING = { resourceId: 'desk', ...RANGE };
const COLLEAGUE = { ...BOOKING, membershipId: 'mia', displayName: 'Mia Klein' };

function createPin({ resource, ownBookings, ...availability } = {}) {
  return createPins({
    resources: [createResource(resource)],
    availability: { busy: [], colleagues: [], faults: [], ...availability },
    ownBookings,
    range: RANGE,
  })[0];
}

describe('createPins', () => {
  test.each([
    [800, 900, 'free'],
    [1000, 1100, 'free'],
    [800, 901, 'booked'],
    [999, 1100, 'booked'],
    [930, 945, 'booked'],
  ])('a booking from %d to %d leaves the range 900 to 1000 %s', (start, end, expected) => {
    expect(createPin({ busy: [{ ...BOOKING, start, end }] }).state).toBe(expected);
  });

  test('out of service takes precedence over a booking', () => {
    const pin = createPin({ resource: { status: 'outOfService' }, busy: [BOOKING] });

    expect(pin.state).toBe('outOfService');
  });

  test('a resource that is not bookable is neutral', () => {
    expect(createPin({ resource: { bookable: false } }).state).toBe('neutral');
  });

  test('a pin is neutral until availability is known', () => {
    expect(createPins({ resources: [createResource()], range: RANGE })[0].state).toBe('neutral');
  });

  test('a colleague is shown only within the range', () => {
    const later = { ...COLLEAGUE, start: 1300, end: 1700 };

    expect(createPin({ colleagues: [COLLEAGUE] }).colleague).toBe(COLLEAGUE);
    expect(createPin({ colleagues: [later] }).colleague).toBeNull();
  });

  test('of two colleagues within the range, the earlier one is shown', () => {
    const later = { ...COLLEAGUE, membershipId: 'jo', start: 950 };

    expect(createPin({ colleagues: [later, COLLEAGUE, later] }).colleague).toBe(COLLEAGUE);
  });

  test("the member's own desk is marked as own, not as a colleague's", () => {
    const pin = createPin({ colleagues: [COLLEAGUE], ownBookings: [BOOKING] });

    expect(pin).toMatchObject({ isOwn: true, colleague: null });
  });

  test('an open fault marks the pin', () => {
    expect(createPin({ faults: [{ resourceId: 'desk' }] }).hasFault).toBe(true);
  });
});

describe('filterPins', () => {
  const excludeFilter = (excluded) => MAP_FILTERS.filter((filter) => filter !== excluded);

  test('turning Desks off hides a desk', () => {
    expect(filterPins([createPin()], excludeFilter('desk'), null)).toEqual([]);
  });

  test('People alone shows the desks of colleagues', () => {
    const pin = createPin({ colleagues: [COLLEAGUE] });

    expect(filterPins([pin, createPin()], ['people'], null)).toEqual([pin]);
  });

  test('Faults alone shows faulty resources', () => {
    const pin = createPin({ faults: [{ resourceId: 'desk' }] });

    expect(filterPins([pin, createPin()], ['faults'], null)).toEqual([pin]);
  });

  test('turning People off keeps the desk without its colleague', () => {
    const pin = createPin({ colleagues: [COLLEAGUE] });

    expect(filterPins([pin], excludeFilter('people'), null)).toEqual([{ ...pin, colleague: null }]);
  });

  test('turning Faults off keeps the resource without its marker', () => {
    const pin = createPin({ faults: [{ resourceId: 'desk' }] });

    expect(filterPins([pin], excludeFilter('faults'), null)).toEqual([{ ...pin, hasFault: false }]);
  });

  test('the selected pin is shown under any filter', () => {
    expect(filterPins([createPin()], [], 'desk')).toHaveLength(1);
  });
});

test('countFreePins counts free pins only', () => {
  const pins = [
    createPin(),
    createPin({ busy: [BOOKING] }),
    createPin({ resource: { bookable: false } }),
  ];

  expect(countFreePins(pins)).toBe(1);
});
