import {
  newPassword,
  optionalPhone,
  optionalText,
  requiredEmail,
  requiredNumber,
  requiredText,
} from '../../src/lib/validation';

it('refuses required text that is only spaces', () => {
  expect(requiredText().isValidSync('   ')).toBe(false);
});

it('counts an emoji as one character, like the server', () => {
  expect(requiredText(2).isValidSync('🔦🔦')).toBe(true);
});

it('submits empty optional text as null', () => {
  expect(optionalText().validateSync(' ')).toBeNull();
});

it('accepts an empty phone number', () => {
  expect(optionalPhone().isValidSync('')).toBe(true);
});

it('trims an e-mail address', () => {
  expect(requiredEmail().validateSync(' jonas@example.com ')).toBe('jonas@example.com');
});

it.each([
  [9, false],
  [10, true],
  [128, true],
  [129, false],
])('checks a password of %i characters', (length, expectedValidity) => {
  expect(newPassword().isValidSync('я'.repeat(length))).toBe(expectedValidity);
});

it('reads a decimal comma', () => {
  expect(requiredNumber({ min: 1, max: 168, isInteger: false }).validateSync('37,5')).toBe(37.5);
});

it.each(['', 'abc', '0', '241', '1.5'])('refuses "%s" as a whole number from 1 to 240', (text) => {
  expect(requiredNumber({ min: 1, max: 240 }).isValidSync(text)).toBe(false);
});
