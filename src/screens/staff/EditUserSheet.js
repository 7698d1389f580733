import { useTranslation } from 'react-i18next';

import { useUpdateUserMutation } from '../../api/generated/endpoints';
import { FormSheet, useAppForm, useConfirm, useToast } from '../../components';

import { UserFields, userSchema } from './UserFields';

export function EditUserSheet({ user, onClose }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showToast = useToast();
  const [updateUser] = useUpdateUserMutation();

  function confirmRoleChange(role) {
    if (user.role !== 'guard' || role === 'guard') return true;
    return confirm({
      title: t('staff.changeRole.title', { name: user.full_name }),
      message: t('staff.changeRole.message'),
      confirmLabel: t('staff.changeRole.confirm'),
    });
  }

  const form = useAppForm({
    schema: userSchema,
    defaultValues: userSchema.cast(user, { stripUnknown: true }),
    async onSubmit(values) {
      if (!(await confirmRoleChange(values.role))) return false;
      // Time records are kept under the employee number, so an empty field leaves it unchanged.
      const body = { ...values, employee_number: values.employee_number ?? undefined };
      await updateUser({ userId: user.id, body }).unwrap();
      showToast(t('common.saved'));
      onClose();
    },
  });

  return (
    <FormSheet form={form} title={t('staff.edit')} submitLabel={t('common.save')} onClose={onClose}>
      <UserFields isEmailLocked={Boolean(user.joined_at)} />
    </FormSheet>
  );
}
