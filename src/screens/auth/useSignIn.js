import { useNavigation } from '@react-navigation/native';
import { object, string } from 'yup';

import { useLogInMutation, useRequestMagicLinkMutation } from '../../api/generated/endpoints';
import { useAppForm, useRunAction } from '../../components';
import { useSession } from '../../hooks/useSession';
import { requiredEmail } from '../../lib/validation';

const schema = object({
  email: requiredEmail(),
  password: string().required('auth.enterPassword'),
});

export function useSignIn() {
  const navigation = useNavigation();
  const runAction = useRunAction();
  const { signIn, hasExpired } = useSession();
  const [logIn] = useLogInMutation();
  const [requestMagicLink] = useRequestMagicLinkMutation();

  const form = useAppForm({
    schema,
    defaultValues: { email: '', password: '' },
    shouldConfirmDiscard: false,
    onSubmit: async (body) => signIn(await logIn({ body }).unwrap()),
  });

  async function sendSignInLink() {
    form.clearErrors();
    if (!(await form.trigger('email', { shouldFocus: true }))) return;
    const email = form.getValues('email').trim();
    if (await runAction(() => requestMagicLink({ body: { email } }).unwrap())) {
      navigation.navigate('SignInCode', { email });
    }
  }

  return { form, hasExpired, sendSignInLink };
}
