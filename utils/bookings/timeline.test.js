import { getBerlinRange } from '../../test/bookingOffice';
import { TOMORROW, getBerlinTime } from '../../test/fixtures';
import { HOUR, getInstant, getLocalTime, parseInstant } from '../time';
import { getTappedInstant, getTimelineExtent, getVisibleRange, listHourMarks } from './timeline';

const timezone = 'Europe/Berlin';

function listLabels(date) {
  const start = getInstant(date, '12:00', timezone);
  const extent = getTimelineExtent({ start, end: start + HOUR }, timezone);
  return listHourMarks(extent, timezone).map(({ label }) => label);
}

test.each([
  ['2027-01-11', 24, ['00', '01', '02', '03']],
  ['2027-03-28', 23, ['00', '01', '03', '04']],
  ['2027-10-31', 25, ['00', '01', '02', '02']],
])('the timeline of %s has %i hours', (date, hourCount, firstLabels) => {
  const labels = listLabels(date);

  expect(labels).toHaveLength(hourCount);
  expect(labels.slice(0, 4)).toEqual(firstLabels);
});

test('a selection from 22:00 to 02:00 is visible to its end', () => {
  const selection = {
    start: parseInstant(getBerlinTime('22:00')),
    end: parseInstant(getBerlinTime('02:00', TOMORROW)),
  };

  expect(getVisibleRange(selection, timezone).end).toBe(selection.end);
});

test.each([
  ['09:00', '17:00', '08:00'],
  ['06:00', '07:00', '06:00'],
  ['19:00', '20:00', '09:00'],
])('for %s–%s the timeline shows the day from %s', (startTime, endTime, expectedTime) => {
  const { start } = getVisibleRange(getBerlinRange(startTime, endTime), timezone);

  expect(getLocalTime(start, timezone)).toBe(expectedTime);
});

test('a tap selects the half hour under it', () => {
  const extent = getTimelineExtent(getBerlinRange('09:00', '10:00'), timezone);

  expect(getLocalTime(getTappedInstant(13.8 / 24, extent), timezone)).toBe('13:30');
});
