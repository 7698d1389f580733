import { useTranslation } from 'react-i18next';

import { Button, Form, Intro, Screen, SubmitButton } from '../../components';

import { CodeField } from './CodeField';
import { useSignInCode } from './useSignInCode';

export function SignInCodeScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { email, code } = route.params ?? {};
  const { form, resendLink } = useSignInCode({ email, code });

  return (
    <Screen
      title={t('auth.link.title')}
      onBack={() => navigation.popTo('SignIn')}
      footer={<SubmitButton form={form} label={t('auth.signIn')} />}
    >
      <Intro
        icon="mail-open-outline"
        title={t('auth.link.heading')}
        message={email ? t('auth.link.sentTo', { email }) : t('auth.link.pasteCode')}
      />
      <Form form={form}>
        <CodeField label={t('auth.link.code')} enterKeyHint="go" onSubmitEditing={form.submit} />
      </Form>
      {email && <Button variant="plain" label={t('auth.link.resend')} onPress={resendLink} />}
    </Screen>
  );
}
