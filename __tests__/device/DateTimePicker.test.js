import './mocks';

import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { OverlayProvider } from '../../src/components';
import { DateTimePicker } from '../../src/device/DateTimePicker';
import { createI18n } from '../../src/i18n';

const i18n = createI18n('en');
const INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

function Providers({ children }) {
  return (
    <I18nextProvider i18n={i18n}>
      <SafeAreaInsetsContext value={INSETS}>
        <OverlayProvider>
          <NavigationContainer>{children}</NavigationContainer>
        </OverlayProvider>
      </SafeAreaInsetsContext>
    </I18nextProvider>
  );
}

function getNativeProps(mode) {
  return Platform.OS === 'ios'
    ? screen.UNSAFE_getByProps({ mode, locale: 'en-GB' }).props
    : DateTimePickerAndroid.open.mock.lastCall[0];
}

async function confirmDate(mode, date) {
  await act(async () => getNativeProps(mode).onValueChange({}, date));
  if (Platform.OS === 'ios') await act(async () => fireEvent.press(screen.getByText('Done')));
}

it.each([
  { mode: 'date', value: '2027-02-20', expectedValue: '2027-02-21' },
  { mode: 'time', value: '22:00', expectedValue: '00:30' },
])('returns the wall-clock $mode of 21 February, 00:30', async ({ expectedValue, ...props }) => {
  const onConfirm = jest.fn();
  render(<DateTimePicker {...props} label="Start" onConfirm={onConfirm} />, { wrapper: Providers });

  await confirmDate(props.mode, new Date(2027, 1, 21, 0, 30));

  expect(onConfirm).toHaveBeenCalledWith(expectedValue);
});

it('opens on the local day of its value', () => {
  render(<DateTimePicker mode="date" value="2027-03-28" label="Start" />, { wrapper: Providers });

  expect(getNativeProps('date').value).toEqual(new Date(2027, 2, 28));
});
