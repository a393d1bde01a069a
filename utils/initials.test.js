import { getInitials } from './initials';

test.each([
  ['Nora Berg', 'NB'],
  [' anna  maria díaz ', 'AD'],
  ['Jonas O\u0308berg', 'JÖ'],
  ['Cher', 'C'],
  ['𠮷田 花子', '𠮷花'],
])('the initials of "%s" are %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
