import { containsQuery } from './textSearch';

test.each(['', ' BÜRO ', 'buro', '4a drucker'])('"%s" finds "Drucker Büro 4A"', (query) => {
  expect(containsQuery('Drucker Büro 4A', query)).toBe(true);
});

test('every word must match', () => {
  expect(containsQuery('Drucker Büro 4A', 'drucker 5')).toBe(false);
});
