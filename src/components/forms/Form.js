import { FormProvider, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '../Banner';
import { Button } from '../Button';
import { Stack } from '../Layout';
import { Sheet } from '../overlays/Sheet';

/** Binds the fields inside it to `form`, the result of `useAppForm`, and spaces them. */
export function Form({ form, children }) {
  return (
    <FormProvider {...form}>
      <Stack gap="lg">{children}</Stack>
    </FormProvider>
  );
}

/** An invalid text field takes the focus and scrolls into view. Other fields can be off screen. */
function hasOnlyUnfocusableErrors({ root: _root, ...fieldErrors }) {
  const errors = Object.values(fieldErrors);
  return errors.length > 0 && !errors.some((error) => error.ref?.focus);
}

/** Submits `form`, and shows above itself why that failed. Takes the props of Button. */
export function SubmitButton({ form, ...buttonProps }) {
  const { t } = useTranslation();
  const { errors, isSubmitting } = useFormState({ control: form.control });
  const failureMessage = hasOnlyUnfocusableErrors(errors)
    ? t('common.validation.checkFields')
    : errors.root?.submit?.message;
  return (
    <Stack gap="sm">
      {failureMessage ? <Banner tone="danger" message={failureMessage} /> : null}
      <Button isBusy={isSubmitting} onPress={form.submit} {...buttonProps} />
    </Stack>
  );
}

/**
 * A Form in a Sheet, which asks before it discards input. Mount the component that calls
 * `useAppForm` only while the sheet is open, so that it starts from the default values.
 *
 * @param {{ form: object, title: string, submitLabel: string, submitVariant?: string,
 *   onClose: () => void }} props
 */
export function FormSheet({ form, submitLabel, submitVariant, onClose, children, ...sheetProps }) {
  async function requestClose() {
    if (await form.confirmDiscard()) {
      onClose();
    }
  }

  return (
    <Sheet
      onClose={requestClose}
      footer={<SubmitButton form={form} label={submitLabel} variant={submitVariant} />}
      {...sheetProps}
    >
      <Form form={form}>{children}</Form>
    </Sheet>
  );
}
