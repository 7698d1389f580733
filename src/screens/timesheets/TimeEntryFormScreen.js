import { useTranslation } from 'react-i18next';

import { Form, Screen, SubmitButton, TextField } from '../../components';

import { BreakFields, EntryTimeFields } from './EntryTimeFields';
import { useTimeEntryForm } from './useTimeEntryForm';

/** The route's params are `{ entry }` to edit an entry, or `{ shift, guardName }` to add one. */
export function TimeEntryFormScreen({ route }) {
  const { t } = useTranslation();
  const { entry, guardName } = route.params;
  const { form, shift } = useTimeEntryForm(route.params);
  const isOpen = entry?.check_out_at === null;

  return (
    <Screen
      isModal
      title={entry ? t('timesheets.form.edit') : t('timesheets.form.add')}
      eyebrow={entry?.guard_name ?? guardName}
      footer={<SubmitButton form={form} label={t('timesheets.form.submit')} />}
    >
      <Form form={form}>
        <EntryTimeFields shift={shift} isOpen={isOpen} />
        {!isOpen && <BreakFields />}
        <TextField
          name="reason"
          label={t('timesheets.reason')}
          hint={t('timesheets.form.reasonHint')}
          multiline
        />
      </Form>
    </Screen>
  );
}
