import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { useUpdateMeMutation } from '../../api/generated/endpoints';
import { FormSheet, PhoneField, TextField, useAppForm, useToast } from '../../components';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { optionalPhone, requiredText } from '../../lib/validation';

const schema = object({ full_name: requiredText(), phone: optionalPhone() });

export function ProfileSheet({ onClose }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const user = useCurrentUser();
  const [updateMe] = useUpdateMeMutation();
  const form = useAppForm({
    schema,
    defaultValues: { full_name: user.full_name, phone: user.phone ?? '' },
    async onSubmit(body) {
      await updateMe({ body }).unwrap();
      showToast(t('common.saved'));
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('settings.profile')}
      subtitle={user.email}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      <TextField
        name="full_name"
        label={t('staff.fields.fullName')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <PhoneField name="phone" label={t('staff.fields.optionalPhone')} />
    </FormSheet>
  );
}
