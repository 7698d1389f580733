import { useTranslation } from 'react-i18next';

import { Form, Intro, PasswordField, Screen, SubmitButton } from '../../components';
import { PASSWORD_LENGTH } from '../../lib/validation';

import { CodeField } from './CodeField';
import { useAcceptInvite } from './useAcceptInvite';

export function AcceptInviteScreen({ route, navigation }) {
  const { t } = useTranslation();
  const form = useAcceptInvite(route.params?.code);

  return (
    <Screen
      title={t('auth.invitation.title')}
      onBack={() => navigation.popTo('SignIn')}
      footer={<SubmitButton form={form} label={t('auth.invitation.submit')} />}
    >
      <Intro
        icon="shield-half"
        title={t('auth.invitation.heading')}
        message={t('auth.invitation.message')}
      />
      <Form form={form}>
        <CodeField label={t('auth.invitation.code')} />
        <PasswordField
          isNew
          name="password"
          label={t('auth.invitation.password')}
          hint={t('common.passwordHint', { min: PASSWORD_LENGTH.min })}
          enterKeyHint="go"
          onSubmitEditing={form.submit}
        />
      </Form>
    </Screen>
  );
}
