import * as Calendar from 'expo-calendar/legacy';
import { calendar } from './calendar';

jest.mock('expo-calendar/legacy', () => ({
  getCalendarPermissionsAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(),
  createEventInCalendarAsync: jest.fn(),
}));

const event = {
  title: 'Birch',
  location: 'Floor 4, Harbour House',
  start: Date.parse('2027-01-11T08:00Z'),
  end: Date.parse('2027-01-11T09:00Z'),
  timezone: 'Europe/Berlin',
};

beforeEach(() => jest.clearAllMocks());

test.each([
  ['undetermined', false],
  ['granted', false],
  ['denied', true],
])('the permission status %s counts as denied: %s', async (status, expected) => {
  Calendar.getCalendarPermissionsAsync.mockResolvedValue({ status });

  expect(await calendar.isAccessDenied()).toBe(expected);
});

test("opens the system's form with the event in the organisation's timezone", async () => {
  Calendar.requestCalendarPermissionsAsync.mockResolvedValue({ granted: true });
  Calendar.createEventInCalendarAsync.mockResolvedValue({ action: 'saved' });

  expect(await calendar.addEvent(event)).toBe('saved');
  expect(Calendar.createEventInCalendarAsync).toHaveBeenCalledWith({
    title: 'Birch',
    location: 'Floor 4, Harbour House',
    startDate: new Date('2027-01-11T08:00Z'),
    endDate: new Date('2027-01-11T09:00Z'),
    timeZone: 'Europe/Berlin',
  });
});

test('opens no form when access is refused', async () => {
  Calendar.requestCalendarPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await calendar.addEvent(event)).toBe('denied');
  expect(Calendar.createEventInCalendarAsync).not.toHaveBeenCalled();
});
