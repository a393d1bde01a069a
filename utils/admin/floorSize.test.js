import { formatFloorSize } from './floorSize';

test('German sizes keep the decimal comma when the polyfill replaces Intl.NumberFormat', () => {
  // Hermes lacks this method, which makes the polyfill install itself.
  delete Intl.NumberFormat.prototype.formatRange;
  require('../time');

  expect(formatFloorSize({ widthM: 26, heightM: 38.5 }, 'de')).toBe('26 × 38,5 m');
});
