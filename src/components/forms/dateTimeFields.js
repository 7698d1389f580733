import { useState } from 'react';
import { useController } from 'react-hook-form';

import { useFormat } from '../../hooks/useFormat';
import { useServices } from '../../hooks/useServices';

import { Field } from './Field';
import { PickerButton } from './PickerButton';

function DateTimeField({
  name,
  label,
  mode,
  icon,
  formatValue,
  initialValue,
  minimumValue,
  placeholder,
  hint,
  isDisabled,
  flex,
  onChange,
}) {
  const { DateTimePicker } = useServices();
  const { field, fieldState } = useController({ name });
  const [isOpen, setIsOpen] = useState(false);

  function handleConfirm(value) {
    setIsOpen(false);
    field.onChange(value);
    onChange?.(value);
  }

  return (
    <Field label={label} hint={hint} error={fieldState.error} flex={flex}>
      <PickerButton
        label={label}
        text={field.value && formatValue(field.value)}
        placeholder={placeholder}
        icon={icon}
        isInvalid={fieldState.invalid}
        isDisabled={isDisabled}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          mode={mode}
          label={label}
          value={field.value || initialValue}
          minimumValue={minimumValue}
          onConfirm={handleConfirm}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}

/**
 * Holds a local date, `2027-01-11`.
 *
 * @param {{ name: string, label: string, minimumValue?: string, placeholder?: string, hint?: string,
 *   isDisabled?: boolean, flex?: boolean, onChange?: (value: string) => void }} props
 */
export function DateField(props) {
  const { formatDate, getToday } = useFormat();
  return (
    <DateTimeField
      mode="date"
      icon="calendar-outline"
      formatValue={(date) => formatDate(date, props.flex ? 'dayMonthYear' : 'full')}
      initialValue={props.minimumValue ?? getToday()}
      {...props}
    />
  );
}

/** Holds a local time, `22:00`. Takes the props of DateField. */
export function TimeField(props) {
  return (
    <DateTimeField
      mode="time"
      icon="time-outline"
      formatValue={String}
      initialValue="12:00"
      {...props}
    />
  );
}
