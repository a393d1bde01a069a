import { getTranslator } from '../../locales';
import { parseMetres, validateCapacity, validateName, validateWidth } from './validation';

const { t } = getTranslator('en');

test.each([
  ['26', 26],
  ['26.5', 26.5],
  ['26,5', 26.5],
  [' 26,50 m ', 26.5],
  ['26M', 26],
  ['26,', 26],
])('parses the width %j as %d metres', (text, expectedWidth) => {
  expect(parseMetres(text)).toBe(expectedWidth);
});

test.each(['', 'wide', '-3', '1,000', '1.000,5', '26 ft', '1e2', '2 6'])(
  'explains the number format for the width %j',
  (text) => {
    expect(validateWidth(text, t)).toMatch('Enter a number such as');
  },
);

test.each(['0', '0,99', '1000.01'])('names the range for the width %j', (text) => {
  expect(validateWidth(text, t)).toBe('Enter a width between 1 and 1000 metres.');
});

test.each(['1', '1000'])('accepts the limit %j as a width and as a capacity', (text) => {
  expect(validateWidth(text, t)).toBeNull();
  expect(validateCapacity(text, t)).toBeNull();
});

test.each(['', '0', '2.5', '1001', 'six'])('refuses the capacity %j', (text) => {
  expect(validateCapacity(text, t)).toBe('Enter 1 to 1000.');
});

test('refuses a blank name', () => {
  expect(validateName('  ', t)).toBe('Enter a name.');
});

test('measures a name without its surrounding spaces', () => {
  expect(validateName(` ${'a'.repeat(100)} `, t)).toBeNull();
  expect(validateName('a'.repeat(101), t)).toBe('Use at most 100 characters.');
});
