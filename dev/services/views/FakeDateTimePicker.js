import { useState } from 'react';
import { Modal, Pressable, StyleSheet, Text, TextInput, View } from 'react-native';

const FORMATS = {
  date: { pattern: /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/, placeholder: 'YYYY-MM-DD' },
  time: { pattern: /^([01]\d|2[0-3]):[0-5]\d$/, placeholder: 'HH:MM' },
};
const MINUTES_PER_DAY = 24 * 60;
const STEPS = {
  date: { '−1 week': -7, '−1 day': -1, '+1 day': 1, '+1 week': 7 },
  time: { '−1 h': -60, '−15 min': -15, '+15 min': 15, '+1 h': 60 },
};

function addStep(mode, value, step) {
  const isDate = mode === 'date';
  const startTime = Date.parse(isDate ? `${value}T00:00Z` : `2000-01-01T${value}Z`);
  const minuteCount = isDate ? step * MINUTES_PER_DAY : step;
  const isoText = new Date(startTime + minuteCount * 60_000).toISOString();
  return isDate ? isoText.slice(0, 10) : isoText.slice(11, 16);
}

function PickerButton({ label, isDisabled, onPress }) {
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, isDisabled && styles.disabledButton]}
    >
      <Text style={styles.buttonLabel}>{label}</Text>
    </Pressable>
  );
}

export function FakeDateTimePicker({ mode, value, minimumValue, label, onConfirm, onCancel }) {
  const [text, setText] = useState(value ?? '');
  const isWellFormed = FORMATS[mode].pattern.test(text);
  const isValid = isWellFormed && text >= (minimumValue ?? '');

  return (
    <Modal transparent aria-label={label} onRequestClose={onCancel}>
      <View style={styles.backdrop}>
        <View style={styles.dialog}>
          <Text style={styles.title}>{label}</Text>
          <TextInput
            testID="date-time-picker"
            aria-label="Picker value"
            placeholder={FORMATS[mode].placeholder}
            value={text}
            onChangeText={setText}
            style={styles.input}
          />
          <View style={styles.row}>
            {Object.entries(STEPS[mode]).map(([stepLabel, step]) => (
              <PickerButton
                key={stepLabel}
                label={stepLabel}
                isDisabled={!isWellFormed}
                onPress={() => setText(addStep(mode, text, step))}
              />
            ))}
          </View>
          <View style={styles.row}>
            <PickerButton label="Cancel" onPress={onCancel} />
            <PickerButton label="OK" isDisabled={!isValid} onPress={() => onConfirm(text)} />
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: '#0008' },
  dialog: { width: 330, gap: 12, padding: 16, borderRadius: 20, backgroundColor: '#FFFFFF' },
  title: { fontSize: 16, fontWeight: '600', color: '#111827' },
  input: { padding: 8, fontSize: 28, textAlign: 'center', color: '#111827' },
  row: { flexDirection: 'row', gap: 6 },
  button: {
    flex: 1,
    minHeight: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
    backgroundColor: '#EAEFFC',
  },
  disabledButton: { opacity: 0.4 },
  buttonLabel: { fontSize: 14, fontWeight: '600', color: '#274289' },
});
