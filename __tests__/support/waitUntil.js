import { waitFor } from '@testing-library/react-native';

/** Resolves to the first truthy result of `getValue`, which can be asynchronous. */
export function waitUntil(getValue) {
  return waitFor(async () => {
    const value = await getValue();
    if (!value) throw new Error(`The result of ${getValue} is ${value}, expected a truthy value`);
    return value;
  });
}
