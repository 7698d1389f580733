import { object } from 'yup';

import { MAX_LENGTH, optionalText, requiredText } from '../../lib/validation';

import { FormSheet } from './Form';
import { TextField } from './textFields';
import { useAppForm } from './useAppForm';

const optionalSchema = object({ reason: optionalText(MAX_LENGTH.description) });
const requiredSchema = object({ reason: requiredText(MAX_LENGTH.description) });

/**
 * Asks for the reason of a decision, and closes once `onSubmit` has resolved. Further props go to
 * FormSheet.
 *
 * @param {{ label: string, hint?: string, isRequired?: boolean,
 *   onSubmit: (reason: string | null) => Promise<unknown>, onClose: () => void }} props
 */
export function ReasonSheet({ label, hint, isRequired = false, onSubmit, ...sheetProps }) {
  const form = useAppForm({
    schema: isRequired ? requiredSchema : optionalSchema,
    defaultValues: { reason: '' },
    async onSubmit({ reason }) {
      await onSubmit(reason);
      sheetProps.onClose();
    },
  });
  return (
    <FormSheet form={form} submitVariant="danger" {...sheetProps}>
      <TextField name="reason" label={label} hint={hint} multiline />
    </FormSheet>
  );
}
