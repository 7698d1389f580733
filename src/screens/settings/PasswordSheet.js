import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { useChangePasswordMutation } from '../../api/generated/endpoints';
import { FormSheet, PasswordField, useAppForm, useToast } from '../../components';
import { newPassword, PASSWORD_LENGTH } from '../../lib/validation';

// Only the server knows whether a recent sign-in link stands in for the current password.
const schema = object({ current_password: string(), password: newPassword() });

/** @param {{ isReset?: boolean }} props `isReset` leaves out the current password. */
export function PasswordSheet({ isReset = false, onClose }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const [changePassword] = useChangePasswordMutation();
  const form = useAppForm({
    schema,
    defaultValues: { current_password: '', password: '' },
    async onSubmit(body) {
      await changePassword({ body }).unwrap();
      showToast(t('settings.password.changed'));
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={isReset ? t('settings.password.resetTitle') : t('settings.password.title')}
      subtitle={isReset ? t('settings.password.resetSubtitle') : t('settings.password.subtitle')}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      {!isReset && (
        <PasswordField
          name="current_password"
          label={t('settings.password.current')}
          hint={t('settings.password.currentHint')}
        />
      )}
      <PasswordField
        isNew
        name="password"
        label={t('settings.password.new')}
        hint={t('common.passwordHint', { min: PASSWORD_LENGTH.min })}
      />
    </FormSheet>
  );
}
