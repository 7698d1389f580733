import { useState } from 'react';
import { useController } from 'react-hook-form';

import { ListCard } from '../lists/ListCard';
import { SwitchItem } from '../lists/SwitchItem';
import { SelectSheet } from '../overlays/SelectSheet';
import { SegmentedControl } from '../SegmentedControl';

import { Field } from './Field';
import { PickerButton } from './PickerButton';

/**
 * For an optional choice, add an option whose value is null.
 *
 * @param {{ name: string, label: string, options: import('../overlays/SelectSheet').Option[],
 *   isMultiple?: boolean, placeholder?: string, emptyMessage?: string, hint?: string,
 *   isDisabled?: boolean, flex?: boolean, onChange?: (value: unknown) => void }} props
 *   `onChange` runs after the form's value has changed.
 */
export function SelectField({
  name,
  label,
  options,
  isMultiple = false,
  placeholder,
  emptyMessage,
  hint,
  isDisabled,
  flex,
  onChange,
}) {
  const { field, fieldState } = useController({ name });
  const [isOpen, setIsOpen] = useState(false);
  const selectedValues = isMultiple ? field.value : [field.value];
  const selectedOptions = options.filter((option) => selectedValues.includes(option.value));

  function handleChange(value) {
    field.onChange(value);
    onChange?.(value);
  }

  return (
    <Field label={label} hint={hint} error={fieldState.error} flex={flex}>
      <PickerButton
        label={label}
        text={selectedOptions.map((option) => option.label).join(', ')}
        placeholder={placeholder}
        icon="chevron-down"
        isInvalid={fieldState.invalid}
        isDisabled={isDisabled}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SelectSheet
          title={label}
          options={options}
          value={field.value}
          isMultiple={isMultiple}
          emptyMessage={emptyMessage}
          onChange={handleChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}

/** @param {{ name: string, label: string, options: { value: unknown, label: string }[], hint?: string }} props */
export function SegmentedField({ name, label, options, hint }) {
  const { field, fieldState } = useController({ name });
  return (
    <Field label={label} hint={hint} error={fieldState.error}>
      <SegmentedControl
        label={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}

/** @param {{ name: string, label: string, hint?: string, isDisabled?: boolean }} props */
export function SwitchField({ name, label, hint, isDisabled }) {
  const { field, fieldState } = useController({ name });
  return (
    <Field error={fieldState.error}>
      <ListCard>
        <SwitchItem
          title={label}
          subtitle={hint}
          value={field.value}
          onChange={field.onChange}
          isDisabled={isDisabled}
        />
      </ListCard>
    </Field>
  );
}
