import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/**
 * Returns the result of `readValue()`, undefined until it resolves. It is read again whenever the
 * app returns to the foreground, since the user may have changed a system setting.
 *
 * @param {() => Promise<unknown>} readValue Must keep its identity between renders.
 */
export function useForegroundValue(readValue) {
  const [value, setValue] = useState();

  useEffect(() => {
    const updateValue = () => readValue().then(setValue);
    updateValue();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') updateValue();
    });
    return () => subscription.remove();
  }, [readValue]);

  return value;
}
