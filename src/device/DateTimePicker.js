import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Button, Sheet } from '../components';
import { LANGUAGES } from '../i18n/languages';
import { useTheme } from '../theme';

const VALUE_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
// The pickers work in the phone's time zone. No zone changes its offset on this day, so every
// wall-clock time exists on it.
const REFERENCE_DATE = new Date(2001, 0, 10);

function parseValue(value, mode) {
  return value ? parse(value, VALUE_FORMATS[mode], REFERENCE_DATE) : undefined;
}

function AndroidPicker({ mode, value, minimumValue, onConfirm, onCancel }) {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      is24Hour: true,
      value: parseValue(value, mode) ?? new Date(),
      minimumDate: parseValue(minimumValue, mode),
      onValueChange: (event, date) => onConfirm(format(date, VALUE_FORMATS[mode])),
      onDismiss: () => onCancel(),
    });
  });

  // The library's component would open the dialog again, and reset it, on each render.
  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}

/** On iOS the picker is an inline view, so the app supplies the sheet and its button. */
function IosPicker({ mode, value, minimumValue, label, onConfirm, onCancel }) {
  const { t, i18n } = useTranslation();
  const { isDark } = useTheme();
  const [selectedDate, setSelectedDate] = useState(() => parseValue(value, mode) ?? new Date());

  return (
    <Sheet isVisible title={label} onClose={onCancel}>
      <NativePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        locale={LANGUAGES[i18n.language].dateLocale.code}
        themeVariant={isDark ? 'dark' : 'light'}
        value={selectedDate}
        minimumDate={parseValue(minimumValue, mode)}
        onValueChange={(event, date) => setSelectedDate(date)}
        style={{ alignSelf: 'center' }}
      />
      <Button
        label={t('common.done')}
        onPress={() => onConfirm(format(selectedDate, VALUE_FORMATS[mode]))}
      />
    </Sheet>
  );
}

export const DateTimePicker = Platform.OS === 'ios' ? IosPicker : AndroidPicker;
