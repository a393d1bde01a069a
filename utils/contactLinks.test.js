import { listContactLinks } from './contactLinks';

function listUrls(person) {
  return listContactLinks({ email: 'ana@example.com', ...person }).map((link) => link.url);
}

test.each([
  ['+49 30 123/45-67', '+49301234567'],
  ['+49 (0)30 1234', '+49301234'],
  ['(0)30 1234', '0301234'],
  ['(415) 555.0100', '4155550100'],
])('dials %s as %s', (phone, expectedNumber) => {
  expect(listUrls({ phone })).toEqual([
    `tel:${expectedNumber}`,
    `sms:${expectedNumber}`,
    'mailto:ana@example.com',
  ]);
});

test('offers only e-mail without a phone number', () => {
  expect(listUrls({ phone: null })).toEqual(['mailto:ana@example.com']);
});

test('encodes the characters of an address that have a meaning in a URL', () => {
  expect(listUrls({ email: 'a+b?cc=c&d#e@example.com' })).toEqual([
    'mailto:a%2Bb%3Fcc%3Dc%26d%23e@example.com',
  ]);
});
