/**
 * Yup rules for the server's input limits. A rule's message is a translation key, or
 * `{ key, values }` if the text has placeholders. The form fields translate it.
 */
import { number, string } from 'yup';

export const MAX_LENGTH = { name: 200, message: 4000, description: 10000 };
export const PASSWORD_LENGTH = { min: 10, max: 128 };

const REQUIRED_MESSAGE = 'common.validation.required';

// The server counts code points, while `String.length` counts UTF-16 units.
const countCharacters = (text) => Array.from(text ?? '').length;

const createMaxLengthTest = (max) => ({
  name: 'maxLength',
  message: { key: 'common.validation.tooLong', values: { max } },
  test: (text) => countCharacters(text) <= max,
});

const convertEmptyToNull = (value) => (value === '' ? null : value);

/** Trimmed text that must not be empty. */
export function requiredText(maxLength = MAX_LENGTH.name) {
  return string().trim().required(REQUIRED_MESSAGE).test(createMaxLengthTest(maxLength));
}

/** Trimmed text, submitted as null when empty. */
export function optionalText(maxLength = MAX_LENGTH.name) {
  return string()
    .trim()
    .transform(convertEmptyToNull)
    .nullable()
    .test(createMaxLengthTest(maxLength));
}

/** The value of a select, segmented, date or time field. */
export function requiredChoice() {
  return string().required('common.validation.choose');
}

export function requiredEmail() {
  return requiredText().matches(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, {
    message: 'common.validation.email',
    excludeEmptyString: true,
  });
}

export function optionalPhone() {
  return optionalText().matches(/^\+?[\d\s()./-]{3,30}$/, 'common.validation.phone');
}

export function newPassword() {
  const { min, max } = PASSWORD_LENGTH;
  return string()
    .test({
      name: 'minLength',
      message: { key: 'common.validation.tooShort', values: { min } },
      test: (password) => countCharacters(password) >= min,
    })
    .test(createMaxLengthTest(max));
}

function parseNumber(value, input) {
  if (typeof input !== 'string') {
    return value;
  }
  return input.trim() === '' ? null : Number(input.replace(',', '.'));
}

/** Parses the text of a NumberField, with a decimal point or comma. Empty is submitted as null. */
export function optionalNumber({ min, max, isInteger = true }) {
  const rangeMessage = { key: 'common.validation.range', values: { min, max } };
  const rule = number()
    .transform(parseNumber)
    .nullable()
    .typeError(rangeMessage)
    .min(min, rangeMessage)
    .max(max, rangeMessage);
  return isInteger ? rule.integer('common.validation.integer') : rule;
}

/** @param {{ min: number, max: number, isInteger?: boolean }} limits */
export function requiredNumber(limits) {
  return optionalNumber(limits).required(REQUIRED_MESSAGE);
}
