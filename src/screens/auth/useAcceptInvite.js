import { useEffect } from 'react';
import { object } from 'yup';

import { useAcceptInviteMutation } from '../../api/generated/endpoints';
import { useAppForm } from '../../components';
import { useSession } from '../../hooks/useSession';
import { newPassword } from '../../lib/validation';

import { codeRule } from './CodeField';

const schema = object({ code: codeRule, password: newPassword() });

export function useAcceptInvite(linkCode) {
  const { signIn } = useSession();
  const [acceptInvite] = useAcceptInviteMutation();
  const form = useAppForm({
    schema,
    defaultValues: { code: '', password: '' },
    shouldConfirmDiscard: false,
    onSubmit: async (body) => signIn(await acceptInvite({ body }).unwrap()),
  });

  // A link can be opened while this screen is already showing.
  const { setValue } = form;
  useEffect(() => {
    if (linkCode) setValue('code', linkCode);
  }, [linkCode, setValue]);

  return form;
}
