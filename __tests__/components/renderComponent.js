import { NavigationContainer } from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { OverlayProvider } from '../../src/components';
import { ServicesContext } from '../../src/hooks/useServices';
import { createI18n } from '../../src/i18n';

/** Renders `element` without the store and the app's screens. */
export function renderComponent(element) {
  const crashReporter = { recordError: jest.fn() };
  render(
    <ServicesContext value={{ crashReporter }}>
      <I18nextProvider i18n={createI18n('en')}>
        <SafeAreaProvider>
          <OverlayProvider>
            <NavigationContainer>{element}</NavigationContainer>
          </OverlayProvider>
        </SafeAreaProvider>
      </I18nextProvider>
    </ServicesContext>,
  );
  return { crashReporter };
}
