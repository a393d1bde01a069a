import { containsQuery } from './textSearch';

test.each(['', ' BÜRO ', 'buro', '4a drucker'])('"%s" finds "Drucker Büro 4A"', (query) => {
  expect(containsQuery('Drucker Büro 4A', query)).toBe(true);
});

test.each([
  ["Captain's Cabin", 'captains'],
  ["Captain's Cabin", 'Captain‘s'],
  ['Nord\u2011Ost', 'nord–ost'],
  ['Desk 4.12', '4.12.'],
])('"%s" is found by "%s"', (text, query) => {
  expect(containsQuery(text, query)).toBe(true);
});

test('every word must match', () => {
  expect(containsQuery('Drucker Büro 4A', 'drucker 5')).toBe(false);
});
