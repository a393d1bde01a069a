import { createFault, PRINTER } from '../test/faultFixtures';
import {
  canReturnToService,
  countCharacters,
  createExcerpt,
  getTargetStatuses,
  isTextTooLong,
} from './faults';

test.each([
  ['Jam', 3],
  ['  Jam\n', 3],
  ['🖨', 1],
  ['a\r\nb', 3],
])('countCharacters(%j) is %i, as on the server', (text, expectedCount) => {
  expect(countCharacters(text)).toBe(expectedCount);
});

test.each([
  [500, false],
  [501, true],
])('isTextTooLong of %i emoji is %s', (count, expected) => {
  expect(isTextTooLong('🖨'.repeat(count))).toBe(expected);
});

test('an excerpt is one line without a final full stop', () => {
  expect(createExcerpt('Tray 2\njams.')).toBe('Tray 2 jams');
});

test('an excerpt of long text ends between code points', () => {
  expect(createExcerpt('🖨'.repeat(100))).toBe(`${'🖨'.repeat(70)}…`);
});

test.each([
  ['open', ['inProgress', 'resolved', 'rejected']],
  ['inProgress', ['resolved', 'rejected']],
  ['resolved', ['inProgress', 'rejected']],
  ['rejected', ['inProgress', 'resolved']],
])('a fault with status %s can move to %j', (status, expectedStatuses) => {
  expect(getTargetStatuses(createFault({ status }))).toEqual(expectedStatuses);
});

test('a fault of a deleted resource cannot move', () => {
  expect(getTargetStatuses(createFault({ resource: { ...PRINTER, isDeleted: true } }))).toEqual([]);
});

test.each([
  ['outOfService', 0, true],
  ['outOfService', 1, false],
  ['active', 0, false],
])('canReturnToService for status %s with %i faults is %s', (status, unresolvedCount, expected) => {
  expect(canReturnToService({ resource: { status }, unresolvedCount })).toBe(expected);
});
