import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { EmailField, PhoneField, SegmentedField, SelectField, TextField } from '../../components';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { listAssignableRoles } from '../../lib/staff';
import {
  optionalPhone,
  optionalText,
  requiredChoice,
  requiredEmail,
  requiredText,
} from '../../lib/validation';

export const userSchema = object({
  full_name: requiredText(),
  email: requiredEmail(),
  role: requiredChoice(),
  client_id: string().nullable().when('role', { is: 'client', then: requiredChoice }),
  phone: optionalPhone(),
  employee_number: optionalText(),
});

function ClientField() {
  const { t } = useTranslation();
  const { items: clients } = usePagedQuery('listClients', {}, { loadAll: true });
  return (
    <SelectField
      name="client_id"
      label={t('staff.fields.client')}
      hint={t('staff.roleHints.client')}
      options={clients
        .filter((client) => !client.archived)
        .map(({ id, name }) => ({ value: id, label: name }))}
      emptyMessage={t('staff.fields.noClients')}
    />
  );
}

/** The fields of `userSchema`. The address is fixed once its owner has signed in. */
export function UserFields({ isEmailLocked = false, employeeNumberHint }) {
  const { t } = useTranslation();
  const currentUser = useCurrentUser();
  const role = useWatch({ name: 'role' });
  const isClient = role === 'client';
  const roleOptions = listAssignableRoles(currentUser).map((value) => ({
    value,
    label: t(`common.roles.${value}`),
  }));

  return (
    <>
      <TextField
        name="full_name"
        label={t('staff.fields.fullName')}
        autoCapitalize="words"
        autoComplete="off"
      />
      {!isEmailLocked && (
        <EmailField name="email" label={t('staff.fields.email')} autoComplete="off" />
      )}
      {isClient ? (
        <ClientField />
      ) : (
        <SegmentedField
          name="role"
          label={t('staff.fields.role')}
          hint={t(`staff.roleHints.${role}`)}
          options={roleOptions}
        />
      )}
      <PhoneField name="phone" label={t('staff.fields.optionalPhone')} autoComplete="off" />
      {!isClient && (
        <TextField
          name="employee_number"
          label={t('staff.fields.employeeNumber')}
          hint={employeeNumberHint}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
    </>
  );
}
