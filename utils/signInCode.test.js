import { parseSignInCode, updateSignInCode } from './signInCode';

test.each([
  ['012', '012'],
  ['012 345 ', '012345'],
  ['012-345', '012345'],
  ['０１２３４５', '012345'],
  ['Valid for 10 minutes: 012345.', '012345'],
  ['no digits', ''],
])('parses "%s" as "%s"', (text, expectedCode) => {
  expect(parseSignInCode(text)).toBe(expectedCode);
});

test.each([
  ['appends a typed digit', '12', '123', '123'],
  ['removes a deleted digit', '123456', '12345', '12345'],
  ['replaces typed digits with a pasted code', '12', '12987 654', '987654'],
  ['starts again after a complete code', '123456', '1234569', '9'],
  ['ignores a space after a complete code', '123456', '123456 ', '123456'],
])('%s', (_, previousCode, text, expectedCode) => {
  expect(updateSignInCode(previousCode, text)).toBe(expectedCode);
});
