import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../IconButton';
import { Input } from '../Input';

import { Field } from './Field';

/**
 * Further props, such as `multiline`, `inputMode` and `autoComplete`, go to the TextInput.
 *
 * @param {{ name: string, label: string, hint?: string, flex?: boolean }} props
 */
export function TextField({ name, label, hint, flex, ...inputProps }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ name });
  return (
    <Field label={label} hint={hint} error={error} flex={flex}>
      <Input
        ref={ref}
        label={label}
        value={String(value ?? '')}
        onChangeText={onChange}
        onBlur={onBlur}
        isInvalid={Boolean(error)}
        {...inputProps}
      />
    </Field>
  );
}

export function EmailField(props) {
  return (
    <TextField
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PhoneField(props) {
  return <TextField inputMode="tel" autoComplete="tel" {...props} />;
}

/** Holds text, which `requiredNumber` and `optionalNumber` parse. `isDecimal` adds the separator. */
export function NumberField({ isDecimal = false, ...props }) {
  return <TextField inputMode={isDecimal ? 'decimal' : 'numeric'} {...props} />;
}

/** `isNew` lets the password manager suggest a password. */
export function PasswordField({ isNew = false, ...props }) {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      secureTextEntry={!isRevealed}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          variant="plain"
          color="muted"
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={isRevealed ? t('common.hideCharacters') : t('common.showCharacters')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...props}
    />
  );
}
