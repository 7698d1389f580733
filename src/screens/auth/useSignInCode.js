import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import {
  useRequestMagicLinkMutation,
  useVerifyMagicLinkMutation,
} from '../../api/generated/endpoints';
import { useAppForm, useRunAction, useToast } from '../../components';
import { useSession } from '../../hooks/useSession';

import { codeRule } from './CodeField';

const schema = object({ code: codeRule });

/** A `code` from a deep link is submitted at once. */
export function useSignInCode({ email, code }) {
  const { t } = useTranslation();
  const { signIn } = useSession();
  const runAction = useRunAction();
  const showToast = useToast();
  const [verifyMagicLink] = useVerifyMagicLinkMutation();
  const [requestMagicLink] = useRequestMagicLinkMutation();

  const form = useAppForm({
    schema,
    defaultValues: { code: '' },
    shouldConfirmDiscard: false,
    async onSubmit(body) {
      await signIn(await verifyMagicLink({ body }).unwrap());
      showToast(t('auth.link.signedIn'));
    },
  });

  const submitLinkCode = useEffectEvent((linkCode) => {
    form.setValue('code', linkCode);
    form.submit();
  });
  useEffect(() => {
    if (code) submitLinkCode(code);
  }, [code]);

  function resendLink() {
    return runAction(() => requestMagicLink({ body: { email } }).unwrap(), {
      successMessage: t('auth.link.resent'),
    });
  }

  return { form, resendLink };
}
