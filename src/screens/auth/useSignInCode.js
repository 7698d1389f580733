import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { object } from 'yup';

import {
  useRequestMagicLinkMutation,
  useVerifyMagicLinkMutation,
} from '../../api/generated/endpoints';
import { useAppForm, useRunAction } from '../../components';
import { useSession } from '../../hooks/useSession';
import { openPasswordOffer } from '../../store/passwordOfferSlice';

import { codeRule } from './CodeField';

const schema = object({ code: codeRule });

/** A `code` from a deep link is submitted at once. */
export function useSignInCode({ email, code }) {
  const { t } = useTranslation();
  const { signIn } = useSession();
  const runAction = useRunAction();
  const dispatch = useDispatch();
  const [verifyMagicLink] = useVerifyMagicLinkMutation();
  const [requestMagicLink] = useRequestMagicLinkMutation();

  const form = useAppForm({
    schema,
    defaultValues: { code: '' },
    shouldConfirmDiscard: false,
    async onSubmit(body) {
      await signIn(await verifyMagicLink({ body }).unwrap());
      dispatch(openPasswordOffer());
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
