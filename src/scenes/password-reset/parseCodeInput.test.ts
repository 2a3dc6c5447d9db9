import {parseCodeInput} from './parseCodeInput';

it.each([
  ['a typed digit', '12', '123', '123'],
  ['a deleted digit', '123', '12', '12'],
  ['a seventh digit', '123456', '1234567', '123456'],
  ['a pasted code with spaces', '', ' 012 345\n', '012345'],
  ['a pasted mail', '', 'Enter this code: 654321 It expires in 15 minutes.', '654321'],
  ['a code pasted after a partial one', '12', '12654321', '654321'],
  ['a code pasted before a complete one', '123456', '654321123456', '654321'],
])('parses %s', (_description, currentCode, text, expectedCode) => {
  expect(parseCodeInput(text, currentCode)).toBe(expectedCode);
});
